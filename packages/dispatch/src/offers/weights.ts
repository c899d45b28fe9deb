/** What things cost, in minutes of one customer's waiting. One set serves every fleet. */
export const WEIGHTS = {
  /** A minute past the end of the window, on top of the waiting. */
  late: 0.5,
  riding: 0.085,
  /** The next minute of an agent's shift, when there is one open task for each agent. */
  agentTime: 0.13,
  /** How much of the ride back to where orders come from counts as an agent's time. */
  rideBack: 1.1,
};
