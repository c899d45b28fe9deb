/** What things cost, in minutes of one customer's waiting. One set serves every fleet. */
export const WEIGHTS = {
  /** A minute past the end of the window, on top of the waiting. */
  late: 1,
  riding: 0.07,
  /** A minute of an agent's shift, when there is one open task for each agent. */
  agentTime: 0.2,
  /** The share of the ride back to where orders come from that counts as time spent. */
  rideBack: 1.1,
  power: 1,
  tries: 6,
  near: 8,
  spare: 4,
  horizon: 40,
  all: 0,
  fade: 0,
  cap: 2,
  later: 0,
  end: 0,
  rush: 1,
  margin: 2,
  reach: 4000,
  scarce: 0,
  floor: 0,
  curve: 0.005,
  trip: 0,
};
