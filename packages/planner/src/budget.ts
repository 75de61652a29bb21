export interface BudgetOptions {
  /**
   * Called about every millisecond. Returns how much of the caller's budget, of time or of
   * iterations, is spent: the search converges as that goes from 0 to 1, and ends at 1.
   */
  progress: (iterationCount: number) => number;
  /** Ends the search early, after a brief final cooling. */
  isStopped?: () => boolean;
}

/** The iteration count and the progress of one `solve` call, shared by all its annealing runs. */
export class Budget {
  iterationCount = 0;
  progress: number;

  constructor(private readonly options: BudgetOptions) {
    this.progress = options.progress(0);
  }

  get isStopped(): boolean {
    return this.options.isStopped?.() ?? false;
  }

  get isExhausted(): boolean {
    return this.progress >= 1 || this.isStopped;
  }

  addIterations(count: number): void {
    this.iterationCount += count;
    this.progress = this.options.progress(this.iterationCount);
  }
}
