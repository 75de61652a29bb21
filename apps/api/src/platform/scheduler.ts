import { schedule } from 'node-cron';
import type { CompanyContext, Services } from './context';
import { inCompany } from './unit-of-work';

/** Runs for each company, at start and then on its schedule. Processes take turns, so it must be repeatable. */
export interface ScheduledJob {
  name: string;
  cron: string;
  run(context: CompanyContext): Promise<unknown>;
}

export async function runJob(services: Services, job: ScheduledJob): Promise<void> {
  for (const companyId of await services.pool('companies').pluck<string[]>('id')) {
    if (services.stopping.aborted) return;
    await inCompany(services, companyId, async (context) => {
      await context.db.lock(`job ${job.name}`);
      await job.run(context);
    }).catch((err: unknown) =>
      services.log.error({ err, job: job.name, companyId }, 'a scheduled job failed'),
    );
  }
}

export function scheduleJobs(services: Services, jobs: ScheduledJob[]): void {
  for (const job of jobs) {
    const run = (): void => services.inBackground(() => runJob(services, job));
    const task = schedule(job.cron, run);
    services.stopping.addEventListener('abort', () => task.destroy());
    run();
  }
}
