type Written = { subject: string; text: string };

export const LETTER_TEXTS = {
  test: (): Written => ({ subject: 'Test message', text: 'This is a test from Field Agent Delivery. It works.' }),
  tracking(business: string, isVisit: boolean, url: string): Written {
    const news = isVisit ? 'Your visit is coming up' : 'Your delivery is under way';
    const subject = business ? `${business}: ${news}` : news;
    return { subject, text: `${subject}. Follow it at ${url}` };
  },
};
