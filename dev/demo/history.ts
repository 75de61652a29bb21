import { randomUUID } from 'node:crypto';
import { insertInterventions } from '@roundbook/api/src/features/dispatch/interventions/insert';
import { drawSignature } from '@roundbook/api/src/features/field/files/images';
import { settleVisits } from '@roundbook/api/src/features/month-end/entries/settle-visits';
import type { Context } from '@roundbook/api/src/platform/context';
import { addDays, addMinutes, atTime, groupBy, type Instant, type LocalDate } from '@roundbook/domain';
import { CONTACTS } from './catalogue';
import { answersFor, dayOfJobs, type Job } from './jobs';
import { scribble } from './pictures';
import type { World } from './world';

type PastJob = Job & { visitId: string; orderedAt: Instant; roundOrder: number };

async function recordVisits({ db, actor }: Context, jobs: PastJob[]): Promise<void> {
  await db.updateMany(
    'interventions',
    jobs.map(({ id, technician, date, taps, roundOrder }) => ({
      id,
      status: 'done',
      technicianId: technician.id,
      scheduledDate: date,
      scheduledStart: taps.working,
      roundOrder,
      doneAt: taps.done,
    })),
  );
  await db.insertMany(
    'visits',
    jobs.map(({ id, visitId, technician, date, taps, orderedAt }) => ({
      id: visitId,
      interventionId: id,
      technicianId: technician.id,
      status: 'done',
      outcome: 'done',
      reportStatus: 'validated',
      assignedAt: orderedAt,
      openedAt: taps.travelling,
      travellingAt: taps.travelling,
      onsiteAt: taps.onsite,
      workingAt: taps.working,
      endedAt: taps.done,
      workDate: date,
    })),
  );
  await db.insertMany(
    'status_events',
    jobs.flatMap(({ id, visitId, technician, taps, orderedAt }) =>
      Object.entries({ assigned: orderedAt, ...taps }).map(([status, at]) => ({
        interventionId: id,
        visitId,
        status,
        at,
        receivedAt: at,
        byUserId: status === 'assigned' ? actor.id : technician.id,
      })),
    ),
  );
}

async function recordReports({ db, actor, now }: Context, world: World, jobs: PastJob[]): Promise<void> {
  await db.insertMany(
    'reports',
    jobs.map((job) => ({
      visitId: job.visitId,
      interventionId: job.id,
      templateId: job.service.template.id,
      templateVersion: 1,
      values: answersFor(world, job),
      status: 'validated',
      submittedAt: job.taps.done,
      validatedAt: addMinutes(job.taps.done, 90),
      validatedBy: actor.id,
    })),
  );
  const signaturePath = scribble(world.dice);
  await db.insertMany(
    'attachments',
    jobs.map(({ visitId }) => ({
      visitId,
      kind: 'signature',
      fieldKey: 'signature',
      signerName: world.dice.pick(CONTACTS),
      signaturePath,
    })),
  );
  await db.rows(
    `insert into files (id, uploaded_by, content_type, bytes, created_at)
     select id, :uploadedBy, :contentType, :bytes, :now from attachments where company_id = :companyId`,
    { ...(await drawSignature(signaturePath)), uploadedBy: actor.id, now },
  );
}

/** Finished and validated work, written in bulk: tapping through it would take minutes. The server prices it. */
export function loadHistory(world: World, dates: LocalDate[]): Promise<void> {
  const jobs = dates.flatMap((date) => {
    const orderedAt = atTime(addDays(date, -1), `${world.dice.between(11, 14)}:30`, world.timeZone);
    return world.crew.flatMap((technician) =>
      dayOfJobs(world, technician, date, world.dice.between(55, 112) / 100).map((job, index) => ({
        ...job,
        visitId: randomUUID(),
        orderedAt,
        roundOrder: index + 1,
      })),
    );
  });
  return world.stage.within('manager', world.now, async (context) => {
    for (const [now, orders] of groupBy(jobs, ({ orderedAt }) => orderedAt))
      await insertInterventions({ ...context, now }, orders);
    await recordVisits(context, jobs);
    await recordReports(context, world, jobs);
    await settleVisits(
      context,
      jobs.map(({ visitId }) => visitId),
    );
    await context.db.rows(
      `update interventions i set travel_min_est = e.travel_min, travel_km_est = coalesce(e.km, 0)
       from time_entries e where (e.company_id, e.intervention_id) = (i.company_id, i.id) and i.company_id = :companyId`,
    );
  });
}
