import type { DeployResult, Intervention } from '@roundbook/contract';
import {
  absenceOver,
  capacityMin,
  checkAssignment,
  deployObstacle,
  isDeployed,
  isUnderWay,
  releaseObstacle,
  roundDay,
  sumBy,
  timetableOf,
  totalTravelKm,
  workloadMin,
  type LocalDate,
} from '@roundbook/domain';
import type { FakeHandlers } from './handlers';
import { Refusal, type World } from './world';

const SHIFT_START = '08:00';

function stopsOf({ interventions }: World, technicianId: string, date: LocalDate): Intervention[] {
  return interventions.filter(
    (work) =>
      work.technicianId === technicianId && work.scheduledDate === date && work.status !== 'cancelled',
  );
}

export const dispatchHandlers: FakeHandlers = {
  assignIntervention(world, { params: { id }, body: { version, technicianId, mode, overrides } }) {
    const { timeZone } = world.company;
    const work = world.intervention(id);
    if (work.version !== version) throw new Refusal('versionConflict', { details: { current: work } });
    const placement = world.placement(work, technicianId);
    const before = stopsOf(world, technicianId, placement.scheduledDate).filter((stop) => stop !== work);
    const warnings = checkAssignment(
      {
        interventionId: id,
        technician: world.technician(technicianId),
        day: roundDay(placement.scheduledDate, SHIFT_START, timeZone),
        before,
        after: [...before, work],
        interruptsVisit: isUnderWay(work.status),
      },
      { now: world.now, timeZone, skillNames: new Map() },
    );
    const obstacle = mode === 'assign' && releaseObstacle(warnings, overrides);
    if (obstacle) throw new Refusal(obstacle, { details: { ...placement, number: work.number, warnings } });

    world.change(id, placement);
    if (mode === 'assign') world.release(work);
    return { intervention: work, warnings, notified: false };
  },

  deployInterventions(world, { body }) {
    const result: Omit<DeployResult, 'operationId'> = {
      assignedIds: [],
      alreadyDeployedIds: [],
      failed: [],
      notified: false,
    };
    for (const { id, version } of body.items) {
      const work = world.intervention(id);
      const technician = work.technicianId ? world.technician(work.technicianId) : undefined;
      const reason =
        work.version === version ? deployObstacle(work, technician, world.company.timeZone) : 'changed';
      if (isDeployed(work.status)) result.alreadyDeployedIds.push(id);
      else if (reason) result.failed.push({ ...work, reason, missingSkillNames: [] });
      else result.assignedIds.push(world.release(work).interventionId);
    }
    return result;
  },

  recalculateRound(world, { params: { technicianId, date } }) {
    const technician = world.technician(technicianId);
    const stops = stopsOf(world, technicianId, date);
    const timings = timetableOf(stops, roundDay(date, SHIFT_START, world.company.timeZone), world.now);
    return {
      technician,
      date,
      absence: absenceOver(technician.absences, date),
      start: null,
      stops: stops.map((stop, index) => ({ ...stop, ...timings[index], travelProblem: null })),
      totals: {
        travelMin: sumBy(stops, (stop) => stop.travelMinEst),
        travelKm: totalTravelKm(stops),
        workMin: sumBy(stops, (stop) => stop.estimatedDurationMin),
        loadMin: workloadMin(stops),
        capacityMin: capacityMin(technician),
      },
    };
  },
};
