type Notice = { title: string; body: string };
type Written = { subject: string; text: string };

/** A push passes through a vendor and shows on a locked screen, so it names nothing but a service code. */
export const PUSH_TEXTS = {
  request: (serviceCode: string): Notice => ({ title: 'New task', body: `Tap to accept or decline ${serviceCode}.` }),
  assigned: (serviceCode: string): Notice => ({ title: 'New task', body: `${serviceCode} is scheduled for you.` }),
  round: (count: number): Notice => ({ title: 'New tasks', body: `${count} scheduled tasks wait for your answer.` }),
  edited: (serviceCode: string): Notice => ({
    title: 'Task changed',
    body: `Tap to see what changed in ${serviceCode}.`,
  }),
  cancelled: (serviceCode: string): Notice => ({
    title: 'Task cancelled',
    body: `${serviceCode} is no longer yours to do.`,
  }),
  test: (): Notice => ({ title: 'Test from dispatch', body: 'Notifications work on this phone.' }),
};

export const LETTER_TEXTS = {
  test: (): Written => ({ subject: 'Test message', text: 'This is a test from Field Agent Delivery. It works.' }),
  tracking(business: string, isVisit: boolean, url: string): Written {
    const news = isVisit ? 'Your visit is coming up' : 'Your delivery is under way';
    const subject = business ? `${business}: ${news}` : news;
    return { subject, text: `${subject}. Follow it at ${url}` };
  },
};
