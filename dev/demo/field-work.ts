import { randomUUID } from 'node:crypto';
import type { Instant } from '@roundbook/domain';
import { CONTACTS } from './catalogue';
import { answersFor, type Job } from './jobs';
import { scribble, switchboardPhoto } from './pictures';
import type { World } from './world';

export type Mishap = 'nobodyIn' | 'noReport';

async function submitReport(world: World, job: Job, visitId: string): Promise<void> {
  const { stage, dice } = world;
  const phone = stage.as(job.technician.username, job.taps.done);
  const photos = Array.from({ length: dice.between(1, 2) }, () => randomUUID());
  for (const id of photos) await phone.uploadPhoto({ params: { id }, file: await switchboardPhoto(dice) });
  const signature = { signerName: dice.pick(CONTACTS), path: scribble(dice) };
  await phone.submitReport({
    body: {
      operationId: randomUUID(),
      visitId,
      template: { id: job.service.template.id, version: 1 },
      content: { values: answersFor(world, job), photos: { photos }, signatures: { signature }, notes: '' },
    },
  });
}

/** Does on the technician's phone whatever the job's taps say happened before `until`. */
export async function workUntil(world: World, job: Job, until: Instant, mishap?: Mishap): Promise<void> {
  if (job.taps.travelling > until) return;
  const { username } = job.technician;
  const { work } = await world.stage.as(username, job.taps.travelling).getMyWork({ query: {} });
  const { visitId, briefTag } = work!.jobs.find(({ interventionId }) => interventionId === job.id)!;
  const operation = (): { operationId: string; visitId: string } => ({ operationId: randomUUID(), visitId });
  await world.stage.as(username, job.taps.travelling).markVisitOpened({ body: { ...operation(), briefTag } });

  for (const status of ['travelling', 'onsite', 'working', 'done'] as const) {
    const at = job.taps[status];
    if (at > until) return;
    const phone = world.stage.as(username, at);
    if (status === 'working' && mishap === 'nobodyIn') {
      const failure = {
        reason: 'customerAbsent',
        note: 'Shutters down, and no answer on the phone.',
      } as const;
      await phone.failVisit({ body: { ...operation(), at, failure } });
      return;
    }
    await phone.postStatusEvent({ body: { ...operation(), at, status } });
    if (status === 'onsite')
      await phone.attachPosition({ body: { ...operation(), status, position: job.site } });
  }
  if (mishap !== 'noReport') await submitReport(world, job, visitId);
}
