import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../../../platform/context';
import { inCompanyTransaction } from '../../../platform/database/company-db';
import { travelMatrix } from '../../roads/matrices/travel-matrix';
import type { writeProposal } from '../proposals/write-proposal';
import { confirmLegs } from '../solving/confirm-legs';
import { searchInParallel, startSearchThreads } from '../solving/search-in-parallel';
import type { SearchControls } from '../solving/search-tasks';
import type { Situation } from '../solving/situation';
import { reportRun, type RunReport } from './queries';

const REPORT_EVERY_MS = 250;

/** Works one plan out. It reports to the database, where any process can follow it or ask it to stop. */
export class PlanRunner {
  private status: RunReport['status'] = 'measuring';
  private readonly stopAsked = new AbortController();
  private readonly controls: SearchControls = {
    stop: new Int32Array(new SharedArrayBuffer(4)),
    progress: new Float32Array(new SharedArrayBuffer(4)),
  };

  constructor(
    private readonly services: Services,
    private readonly companyId: string,
    private readonly id: string,
  ) {}

  async run(situation: Situation): Promise<void> {
    const ending = this.workOut(situation).catch((err: unknown) => this.endingAfter(err));
    for (;;) {
      const ended = await Promise.race([ending, sleep(REPORT_EVERY_MS)]);
      if (ended) return void (await this.report(ended));
      const stopRequested = await this.report({
        status: this.status,
        progress: this.controls.progress[0],
      }).catch((err: unknown) => this.services.log.warn({ err }, 'a plan could not report its progress'));
      if (stopRequested || this.services.stopping.aborted) this.stop();
    }
  }

  private async workOut(situation: Situation): Promise<RunReport> {
    const { services, companyId, controls } = this;
    const [matrix] = await Promise.all([
      travelMatrix(services, companyId, situation.positions, {
        signal: this.stopAsked.signal,
        onProgress: (share) => (controls.progress[0] = share),
      }),
      startSearchThreads(services.workers, situation),
    ]);
    this.status = 'searching';
    controls.progress[0] = 0;
    const ground = { situation, matrix };
    const found = await searchInParallel(services.workers, ground, controls);
    const arrangement = await confirmLegs(services, companyId, ground, found);
    const columns = await services.workers.run<typeof writeProposal>('writeProposal', {
      ...ground,
      arrangement,
    });
    return { status: 'ready', progress: 1, ...columns };
  }

  private stop(): void {
    this.stopAsked.abort();
    Atomics.store(this.controls.stop, 0, 1);
  }

  private endingAfter(err: unknown): RunReport {
    const stopped = err === this.stopAsked.signal.reason;
    if (!stopped) this.services.log.error({ err, planId: this.id }, 'a plan failed');
    return { status: stopped ? 'stopped' : 'failed', progress: 0 };
  }

  private report(report: RunReport): Promise<boolean> {
    return inCompanyTransaction(this.services.pool, this.companyId, (db) => reportRun(db, this.id, report));
  }
}
