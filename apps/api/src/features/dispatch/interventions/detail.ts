import type { InterventionDetail, Wording } from '@roundbook/contract';
import { isOver, timetableOf, type StopTiming } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { translate } from '../../../platform/translate';
import { readRounds, roundsOf } from '../rounds/read-rounds';
import { readIntervention, readSkillNames, type Work } from './queries';
import { readTimeline } from './timeline';

const WITHDRAWN: Wording = {
  en: 'No longer part of the recurring plan “{{name}}”',
  fr: 'Ne fait plus partie du plan récurrent «\u00a0{{name}}\u00a0»',
};

async function readTiming(context: CompanyContext, work: Work): Promise<StopTiming | undefined> {
  const [round] = await readRounds(context, isOver(work.status) ? [] : roundsOf([work]));
  return (
    round &&
    timetableOf(round.stops, round.day, context.now)[round.stops.findIndex(({ id }) => id === work.id)]
  );
}

export async function readDetail(context: CompanyContext, id: string): Promise<InterventionDetail> {
  const work = await readIntervention(context.db, id);
  const skillNames = await readSkillNames(context.db);
  const timing = await readTiming(context, work);
  const withdrawnFrom = work.occurrenceDate ? null : work.recurringPlanName;
  return {
    ...work,
    ...(withdrawnFrom && { cancelReason: translate(context.language, WITHDRAWN, { name: withdrawnFrom }) }),
    ...(await readTimeline(context.db, id)),
    requiredSkills: work.requiredSkillIds.map((skillId) => ({
      id: skillId,
      name: skillNames.get(skillId) ?? '',
    })),
    expectedStart: timing?.expectedStart ?? null,
    lateRisks: timing?.lateRisks ?? [],
  };
}
