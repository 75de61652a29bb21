import type { HoursFigures, HoursLine, PeriodFilter } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatement, useWorkedDays } from '../../hooks/use-figures';
import { Ledger, type LedgerColumn } from './ledger';
import { useTimeColumns } from './use-time-columns';
import { QueryView, Sheet } from '@/components/kit';
import { useFormat } from '@/hooks';

interface WorkedDaysSheetProps {
  filter: PeriodFilter;
  technician: HoursLine;
  columns: LedgerColumn<HoursFigures>[];
  onClose(): void;
}

function WorkedDaysSheet({ filter, technician, columns, onClose }: WorkedDaysSheetProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const workedDays = useWorkedDays(filter, technician.technicianId);
  return (
    <Sheet
      wide
      title={technician.technicianName}
      subtitle={format.dateRange(filter.from, filter.to)}
      onClose={onClose}
    >
      <QueryView query={workedDays}>
        {({ days }) => (
          <Ledger
            title={t('columns.date')}
            columns={columns}
            total={technician}
            lines={days.map((day) => ({
              key: day.date + day.employment,
              name: format.date(day.date, 'day'),
              figures: day,
            }))}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

export function HoursStatement({ filter }: { filter: PeriodFilter }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const statement = useStatement('getHoursStatement', filter);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = statement.data?.lines.find(({ technicianId }) => technicianId === openId);
  const columns: LedgerColumn<HoursFigures>[] = [
    ...useTimeColumns(),
    {
      title: t('columns.overtime'),
      text: ({ overtimeMin }) => (overtimeMin > 0 ? format.duration(overtimeMin) : '–'),
    },
  ];

  return (
    <>
      <QueryView query={statement}>
        {({ lines, total }) => (
          <Ledger
            title={t('columns.technician')}
            columns={columns}
            total={total}
            lines={lines.map((line) => ({
              key: line.technicianId,
              name: line.technicianName,
              figures: line,
              onPress: () => setOpenId(line.technicianId),
            }))}
          />
        )}
      </QueryView>
      {opened && (
        <WorkedDaysSheet
          filter={filter}
          technician={opened}
          columns={columns}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
