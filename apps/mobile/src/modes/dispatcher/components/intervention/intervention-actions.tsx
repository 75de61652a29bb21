import type { Intervention } from '@roundbook/contract';
import { isDeployed, isOver, isUnderWay } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnassign } from '../../hooks/use-intervention-actions';
import { CancelSheet } from './cancel-sheet';
import { RescheduleSheet } from './reschedule-sheet';
import { Button, IconButton, ListGroup, ListRow, Sheet, toast } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

type OpenSheet = 'menu' | 'reschedule' | 'cancel' | null;

interface MenuProps {
  work: Intervention;
  onDuplicate(): void;
  onShow(sheet: OpenSheet): void;
}

function MenuSheet({ work, onDuplicate, onShow }: MenuProps): ReactNode {
  const { t } = useTranslation('dispatch');
  const unassign = useUnassign();
  return (
    <Sheet title={t('detail.numbered', { number: work.number })} onClose={() => onShow(null)}>
      <ListGroup>
        {!isUnderWay(work.status) && (
          <ListRow
            icon="update"
            title={t('detail.reschedule')}
            subtitle={t('detail.rescheduleHint')}
            onPress={() => onShow('reschedule')}
          />
        )}
        <ListRow
          icon="content-copy"
          title={t('detail.duplicate')}
          subtitle={t('detail.duplicateHint')}
          onPress={onDuplicate}
        />
        {work.technicianId ? (
          <ListRow
            icon="person-off"
            title={t('detail.unassign')}
            subtitle={t('detail.unassignHint')}
            onPress={() => unassign(work).then(() => onShow(null), toast.error)}
          />
        ) : null}
        <ListRow
          icon="block"
          tone="danger"
          title={t('detail.cancel')}
          subtitle={t('detail.cancelHint')}
          onPress={() => onShow('cancel')}
        />
      </ListGroup>
    </Sheet>
  );
}

export function InterventionActions({ work }: { work: Intervention }): ReactNode {
  const { t } = useTranslation(['dispatch', 'common']);
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const close = (): void => setSheet(null);
  const edit = (): void => navigation.navigate('InterventionEditor', { id: work.id });

  function duplicate(): void {
    close();
    navigation.navigate('InterventionEditor', { copyOf: work.id });
  }

  if (isOver(work.status))
    return (
      <Button variant="secondary" icon="content-copy" label={t('detail.duplicate')} onPress={duplicate} />
    );
  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      <IconButton
        variant="neutral"
        icon="more-horiz"
        label={t('detail.moreActions')}
        className="min-h-[50px] min-w-[50px] desk:min-h-[44px]"
        onPress={() => setSheet('menu')}
      />
      {work.status === 'draft' ? (
        <Button icon="event" label={t('detail.plan')} className="grow" onPress={edit} />
      ) : (
        <>
          <Button variant="secondary" label={t('common:actions.edit')} className="grow" onPress={edit} />
          <Button
            icon="person-add"
            label={t(isDeployed(work.status) ? 'detail.reassign' : 'detail.assign')}
            className="grow"
            onPress={() => navigation.navigate('Assign', { interventionId: work.id })}
          />
        </>
      )}
      {sheet === 'menu' && <MenuSheet work={work} onDuplicate={duplicate} onShow={setSheet} />}
      {sheet === 'reschedule' && <RescheduleSheet work={work} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet work={work} onClose={close} />}
    </View>
  );
}
