import type { BoardStop, InterventionSummary } from '@roundbook/contract';
import { dateIn, type LocalDate } from '@roundbook/domain';
import { useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useAssign } from '../../hooks/use-assign';
import { useUnassign } from '../../hooks/use-intervention-actions';
import { AssignSheet } from '../assign/assign-sheet';
import { OverrideSheet } from '../assign/override-sheet';
import { WorkSheet } from '../work/work-sheet';
import {
  ActionsContext,
  createPendingStore,
  DragContext,
  PendingContext,
  type BoardActions,
} from './board-context';
import { clockTime } from './day/day-layout';
import { createBoardDrag } from './drag/board-drag';
import { DragGhost } from './drag/drag-ghost';
import { useToday } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import { usePendingInterventionIds } from '@/offline';
import { useIdentity } from '@/stores/session';

interface BoardEditingProps {
  date: LocalDate;
  /** Whether dropping unassigned work holds it back for Deploy. */
  pencilsIn: boolean;
  children: ReactNode;
}

/** Gives the board inside it its taps and drops, and the sheets that they open. */
export function BoardEditing({ date, pencilsIn, children }: BoardEditingProps): ReactNode {
  const navigation = useAppNavigation<'Board'>();
  const { timeZone } = useIdentity().company;
  const today = useToday();
  const assigner = useAssign();
  const unassign = useUnassign();
  const [drag] = useState(createBoardDrag);
  const [opened, setOpened] = useState<{ work: BoardStop; date: LocalDate }>();
  const [assigning, setAssigning] = useState<InterventionSummary>();

  const pendingIds = usePendingInterventionIds();
  const [pending] = useState(createPendingStore);
  useLayoutEffect(() => pending.setState(pendingIds, true), [pending, pendingIds]);

  const drop: BoardActions['drop'] = ({ work, from }, target) => {
    if (target === 'unassigned')
      return unassign({ ...work, technicianName: from?.technician.displayName ?? null });
    const staysPencilled = from ? work.status === 'planned' : pencilsIn;
    return assigner.send({
      work,
      technician: target.technician,
      date: target.day.date,
      notBefore: target.minute === undefined ? undefined : clockTime(target.minute),
      mode: staysPencilled ? 'pencil' : 'assign',
    });
  };

  // The actions keep their identity, or every block would be drawn again with each change on the board.
  const latestDrop = useRef(drop);
  useLayoutEffect(() => {
    latestDrop.current = drop;
  });
  const actions = useMemo(
    (): BoardActions => ({
      openStop: (work, day) => setOpened({ work, date: day }),
      assign: setAssigning,
      openRound: (technicianId, day) => navigation.navigate('Round', { technicianId, date: day }),
      openDay: (day) => navigation.setParams({ date: day, view: undefined }),
      cover: (coverTechnicianId, day) =>
        navigation.navigate('AutoPlan', { coverTechnicianId, from: day, to: day }),
      drop: (carried, target) => latestDrop.current(carried, target),
    }),
    [navigation],
  );

  const suitsDayShown = assigning && date >= today && date >= dateIn(assigning.plannedStart, timeZone);
  return (
    <ActionsContext value={actions}>
      <DragContext value={drag}>
        <PendingContext value={pending}>{children}</PendingContext>
        <DragGhost />
      </DragContext>
      {opened && (
        <WorkSheet
          work={opened.work}
          date={opened.date < today ? today : opened.date}
          onClose={() => setOpened(undefined)}
        />
      )}
      {assigning && (
        <AssignSheet
          work={assigning}
          date={suitsDayShown ? date : undefined}
          onClose={() => setAssigning(undefined)}
        />
      )}
      <OverrideSheet assigner={assigner} />
    </ActionsContext>
  );
}
