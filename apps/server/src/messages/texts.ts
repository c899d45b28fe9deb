type Notice = { title: string; body: string };
type Written = { subject: string; text: string };

/** A push passes through a vendor and shows on a locked screen, so it names nothing but a service code. */
export const PUSH_TEXTS = {
  request: (count: number, serviceCode: string): Notice =>
    count === 1
      ? { title: 'New task', body: `Tap to accept or decline ${serviceCode}.` }
      : { title: 'New tasks', body: `Tap to accept or decline ${count} requests.` },
  assigned: (count: number, serviceCode: string): Notice =>
    count === 1
      ? { title: 'New task', body: `${serviceCode} is scheduled for you.` }
      : { title: 'New tasks', body: `${count} scheduled tasks wait for your answer.` },
  edited: (count: number, serviceCode: string): Notice =>
    count === 1
      ? { title: 'Task changed', body: `Tap to see what changed in ${serviceCode}.` }
      : { title: 'Tasks changed', body: `${count} of your tasks have changed.` },
  cancelled: (count: number, serviceCode: string): Notice =>
    count === 1
      ? { title: 'Task cancelled', body: `${serviceCode} is no longer yours to do.` }
      : { title: 'Tasks cancelled', body: `${count} tasks are no longer yours to do.` },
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
