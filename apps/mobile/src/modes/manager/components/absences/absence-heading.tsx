import type { Absence } from '@roundbook/contract';
import { daysBetween } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Text } from '@/components/kit';
import { useFormat } from '@/hooks';

interface AbsenceHeadingProps {
  absence: Absence;
  trailing?: ReactNode;
  onPress?(): void;
}

export function AbsenceHeading({
  absence: { userName, type, start, end },
  ...row
}: AbsenceHeadingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const reason = type ? t(`absenceTypes.${type}`) : t('words.absent');
  return (
    <ListRow
      {...row}
      leading={<Avatar name={userName} size={44} />}
      title={userName}
      subtitle={`${reason} · ${t('units.days', { count: daysBetween(start, end) + 1 })}`}
    >
      <Text tabular variant="label">
        {format.dateRange(start, end)}
      </Text>
    </ListRow>
  );
}
