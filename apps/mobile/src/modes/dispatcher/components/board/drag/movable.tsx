import { isOver } from '@roundbook/domain';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionsContext, DragContext, useIsPending, useDragState } from '../board-context';
import type { Carried } from './board-drag';
import { toast } from '@/components/kit';
import { Draggable } from '@/device/draggable';

export function Movable({
  work,
  from,
  children,
}: Omit<Carried, 'grip'> & { children: ReactNode }): ReactNode {
  const drag = use(DragContext);
  const actions = use(ActionsContext);
  const isPending = useIsPending(work.id);
  const isCarried = useDragState(({ carried }) => carried?.work === work);
  if (!actions) return children;
  return (
    <Draggable
      disabled={isOver(work.status) || isPending}
      onLift={(point, grip) => drag.lift({ work, from, grip }, point)}
      onMove={drag.move}
      onDrop={() => drag.drop(actions.drop).catch(toast.error)}
      onCancel={drag.cancel}
    >
      <View style={{ opacity: isCarried ? 0.35 : 1 }}>{children}</View>
    </Draggable>
  );
}
