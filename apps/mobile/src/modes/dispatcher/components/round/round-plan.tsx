import type { Round, RoundStop } from '@roundbook/contract';
import { hasSetOut } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundTimeline } from './round-timeline';
import { RoundTotals } from './round-totals';
import type { AutoScroll } from './use-auto-scroll';
import { Banner, EmptyState, Text } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

interface RoundPlanProps {
  round: Round;
  map: ReactNode;
  autoScroll: AutoScroll;
  onOpen(stop: RoundStop): void;
}

export function RoundPlan({ round, map, autoScroll, onOpen }: RoundPlanProps): ReactNode {
  const { t } = useTranslation(['board', 'dispatch']);
  const navigation = useAppNavigation();
  const { technician, date, absence, stops } = round;
  const cover = {
    label: t('board.cover'),
    onPress: () =>
      navigation.navigate('AutoPlan', { coverTechnicianId: technician.id, from: date, to: date }),
  };
  return (
    <>
      {absence && (
        <Banner
          tone="amber"
          icon="event-busy"
          message={t(
            absence === 'approved'
              ? 'dispatch:warnings.absenceApproved'
              : 'dispatch:warnings.absenceRequested',
          )}
          action={stops.some(({ status }) => !hasSetOut(status)) ? cover : undefined}
        />
      )}
      {stops.length === 0 ? (
        <EmptyState
          icon="route"
          title={t('round.empty')}
          hint={t('round.emptyHint')}
          action={{
            icon: 'add',
            label: t('dispatch:editor.new'),
            onPress: () => navigation.navigate('InterventionEditor', { date, technicianId: technician.id }),
          }}
        />
      ) : (
        <>
          <RoundTotals round={round} />
          {map}
          <RoundTimeline round={round} autoScroll={autoScroll} onOpen={onOpen} />
          <Text variant="caption" className="text-center font-normal">
            {t('round.estimates')}
          </Text>
        </>
      )}
    </>
  );
}
