/** The time and the cost of a leg that no road makes. Every other time and cost is far below it. */
export const UNREACHABLE = 100_000_000;

/** Whole numbers, row by row: the leg from `a` to `b` is at `a * places + b`. */
export interface Travel {
  places: number;
  times: Int32Array;
  /** What the plan minimises. */
  costs: Int32Array;
}

/** One technician on one day. */
export interface Vehicle {
  start: number;
  /** Null when the way home does not count. */
  end: number | null;
  from: number;
  until: number;
  /** The most time that it may spend travelling and working. Waiting does not count. */
  mostBusy?: number;
  capacity?: number;
  /** Added to the cost for each of its jobs. */
  stopCost?: number;
  /** The jobs that it holds before planning, in order. */
  round?: readonly number[];
}

export interface Job {
  place: number;
  duration: number;
  /** Work starts between `earliest` and `latest`, both included. */
  earliest: number;
  latest: number;
  /** The vehicles that may take it. */
  vehicles: readonly number[];
  load?: number;
  /** Leaving it over counts as leaving this many jobs over. One unless given. */
  weight?: number;
  /** Finishing then or later is a miss. When not all fit, the nearest deadlines are placed first. */
  due?: number;
  /**
   * For a job in a vehicle's round. A `kept` job is never left over, and a `locked` one also keeps
   * its vehicle and its order. Either may stay as it is even if that breaks a window or a shift,
   * but starting after `latest` then costs more than a missed deadline.
   */
  hold?: 'kept' | 'locked';
  /** Added to the cost when it leaves the vehicle whose round it is in. */
  moveCost?: number;
}

export interface Problem {
  travel: Travel;
  vehicles: readonly Vehicle[];
  jobs: readonly Job[];
  /** Added to the cost for each held job that other work delays. */
  delayCost?: number;
}

export interface Plan {
  /** The jobs of each vehicle, in order. */
  rounds: number[][];
  leftOver: number[];
  misses: number;
  travelCost: number;
  /** Of moves, delays, stops and held jobs that miss their window. */
  extraCost: number;
  /** Ranks the plans of one problem, lowest first: by jobs left over, then misses, then cost. */
  score: number;
}
