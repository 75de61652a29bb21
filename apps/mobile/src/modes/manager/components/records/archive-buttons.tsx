import type { RecordKind } from '@roundbook/contract';
import { MANAGERS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LifecycleProps } from './collection';
import { DeleteButton } from './delete-button';
import { useApiMutation } from '@/api';
import { Button, toast } from '@/components/kit';
import { useIdentity } from '@/stores/session';

interface ArchiveButtonsProps extends LifecycleProps<{ id: string; archived: boolean }> {
  kind: RecordKind;
  name: string;
}

export function ArchiveButtons(props: ArchiveButtonsProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const { id, archived } = props.record;
  const action = archived ? 'restore' : 'archive';
  const change = useApiMutation(`${action}${props.kind}`);
  if (!MANAGERS.includes(useIdentity().user.role)) return null;
  return (
    <>
      <Button
        compact
        variant={archived ? 'secondary' : 'neutral'}
        icon={archived ? 'unarchive' : 'archive'}
        label={t(`common:actions.${action}`)}
        onPress={() =>
          change.mutateAsync({ params: { id } }).then(() => toast.success(t(`records.${action}Done`)))
        }
      />
      <DeleteButton {...props} />
    </>
  );
}
