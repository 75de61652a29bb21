import { daysBetween, type AbsenceType } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWithdrawAbsence } from '../../hooks/use-withdraw-absence';
import { Button, ListRow, StatusChip, Tag, type IconName } from '@/components/kit';
import { useFormat } from '@/hooks';
import type { OwnAbsence } from '@/offline';
import { STATUS_TONES } from '@/theme';

const ICONS: Record<AbsenceType, IconName> = {
  leave: 'beach-access',
  sick: 'healing',
  training: 'school',
  other: 'event-busy',
};

export function AbsenceRow({ absence }: { absence: OwnAbsence }): ReactNode {
  const { t } = useTranslation(['technician', 'common']);
  const format = useFormat();
  const withdraw = useWithdrawAbsence(absence);
  const { start, end, status, pending } = absence;
  const type = absence.type ?? 'other';
  const length = t('common:units.days', { count: daysBetween(start, end) + 1 });

  return (
    <>
      <ListRow
        icon={ICONS[type]}
        tone={STATUS_TONES[status]}
        title={`${t(`common:absenceTypes.${type}`)} · ${length}`}
        subtitle={format.dateRange(start, end)}
        trailing={<StatusChip status={status} />}
      />
      {status === 'requested' && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-3 pl-[64px] pr-4">
          <Button compact variant="neutral" label={t('absences.withdraw')} onPress={withdraw} />
          {pending && <Tag tone="amber" icon="cloud-upload" label={t('sync.notSent')} />}
        </View>
      )}
    </>
  );
}
