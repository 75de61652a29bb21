import type { RolloutBulkResult, RolloutMove, RolloutSelection } from '@roundbook/contract';
import {
  fitsContractTerm,
  hasSetOut,
  isOver,
  shiftWindow,
  windowClock,
  type ContractTerm,
  type LocalWindow,
} from '@roundbook/domain';
import { invalidField } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import { translate } from '../../../platform/translate';
import { cancelInterventions } from '../../dispatch/interventions/cancel';
import { lockInterventions } from '../../dispatch/interventions/lock';
import type { FullWork } from '../../dispatch/interventions/queries';
import { amendInBulk } from '../bulk-work/amend-in-bulk';
import { NOTE_WORDINGS } from '../imports/note-wordings';
import { findRollout } from './queries';
import { selectedInterventions } from './stages';

const NOT_IN_ROLLOUT = {
  en: 'Choose only interventions of this rollout',
  fr: 'Ne choisissez que des interventions de cette campagne',
};

async function lockUnstarted(
  context: Context,
  rolloutId: string,
  { interventionIds, ...filter }: RolloutSelection,
): Promise<{ works: FullWork[]; leftAlone: number }> {
  const selection = interventionIds ? { interventionIds, search: '' } : filter;
  const ids = await selectedInterventions(context, rolloutId, selection).pluck<string[]>('i.id');
  if (interventionIds && ids.length < interventionIds.length)
    throw invalidField('interventionIds', NOT_IN_ROLLOUT);
  const works = (await lockInterventions(context.db, ids)).filter(
    ({ status }) => !hasSetOut(status) && !isOver(status),
  );
  return { works, leftAlone: ids.length - works.length };
}

function movedWindow(window: LocalWindow, move: RolloutMove): LocalWindow {
  if (move.by === 'dates') return { ...window, from: move.from, to: move.to };
  return shiftWindow(window, move.by === 'later' ? move.days : -move.days);
}

export async function rescheduleRollout(
  context: Context,
  rolloutId: string,
  { move, ...selection }: RolloutSelection & { move: RolloutMove },
): Promise<RolloutBulkResult> {
  const { db, company, language } = context;
  const { contractId } = await findRollout(db, rolloutId);
  const contract: ContractTerm = await db
    .table('contracts')
    .where({ id: contractId })
    .first('startDate', 'endDate');
  const { works, leftAlone } = await lockUnstarted(context, rolloutId, selection);

  const clock = windowClock(company.timeZone);
  const moves = works.map((work) => {
    const window = movedWindow(clock.toLocal(work), move);
    return { work, window, fits: fitsContractTerm(window, contract) };
  });
  const reason = translate(language, NOTE_WORDINGS.outsideContract);
  const unmoved = [
    ...moves.filter(({ fits }) => !fits).map(({ work }) => ({ ...work, reason })),
    ...(await amendInBulk(
      context,
      moves
        .filter(({ fits }) => fits)
        .map(({ work, window }) => ({ id: work.id, ...clock.toPlanned(window) })),
    )),
  ];
  return { changed: works.length - unmoved.length, leftAlone, unmoved };
}

export async function cancelRollout(
  context: Context,
  rolloutId: string,
  { reason, ...selection }: RolloutSelection & { reason: string },
): Promise<RolloutBulkResult> {
  await findRollout(context.db, rolloutId);
  const { works, leftAlone } = await lockUnstarted(context, rolloutId, selection);
  const cancelled = await cancelInterventions(
    context,
    works.map(({ id }) => id),
    reason,
  );
  return { changed: cancelled.length, leftAlone, unmoved: [] };
}
