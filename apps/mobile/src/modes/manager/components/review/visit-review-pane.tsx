import type { VisitReview } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReportUnderReview, useVisitReview } from '../../hooks/use-review';
import { AmountsCard } from './amounts-card';
import { CorrectionSheet } from './correction-sheet';
import { DecisionsCard } from './decisions-card';
import { FlagsCard } from './flags-card';
import { ReportVerdict } from './report-verdict';
import { TimesCard } from './times-card';
import { Banner, Columns, IconButton, QueryView, Screen, Text } from '@/components/kit';
import { ReportCard } from '@/components/report-view/report-card';
import { formatInterventionNumber } from '@/i18n';
import { useAppNavigation } from '@/navigation';

function VisitHeading({ visit }: { visit: VisitReview }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 gap-0.5">
        <Text variant="title" role="heading">
          {formatInterventionNumber(visit.number)} {visit.clientName}
        </Text>
        <Text>{[visit.serviceName, visit.contractName, visit.technicianName].join(' · ')}</Text>
        <Text variant="secondary">{[visit.siteLabel, visit.siteAddress].filter(Boolean).join(', ')}</Text>
      </View>
      <IconButton
        icon="open-in-new"
        label={t('review.openIntervention')}
        onPress={() => navigation.navigate('Intervention', { id: visit.interventionId })}
      />
    </View>
  );
}

interface VisitReviewPaneProps {
  visitId: string;
  /** The report has been decided on, and nothing else about the visit is in doubt. */
  onSettled?(): void;
}

export function VisitReviewPane({ visitId, onSettled }: VisitReviewPaneProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const review = useVisitReview(visitId);
  const report = useReportUnderReview(visitId);
  const [correcting, setCorrecting] = useState(false);
  const correct = (): void => setCorrecting(true);
  const hasReport = Boolean(review.data?.report);

  const verdict = review.data && report.data?.status === 'submitted' && (
    <ReportVerdict
      report={report.data}
      technicianName={review.data.technicianName}
      onDecided={review.data.flags.length === 0 ? onSettled : undefined}
    />
  );
  return (
    <Screen width="wide" footer={verdict}>
      <QueryView query={review}>
        {(visit) => (
          <>
            <VisitHeading visit={visit} />
            {visit.monthClosed && <Banner tone="neutral" icon="lock" message={t('review.monthClosed')} />}
            {visit.flags.length > 0 && <FlagsCard visit={visit} onCorrect={correct} />}
            <Columns minWidth={330}>
              {hasReport ? (
                <QueryView query={report}>{(data) => <ReportCard report={data} />}</QueryView>
              ) : (
                <TimesCard visit={visit} onCorrect={correct} />
              )}
              <View className="gap-4">
                {hasReport && <TimesCard visit={visit} onCorrect={correct} />}
                {visit.entry && <AmountsCard visit={visit} entry={visit.entry} />}
                {visit.decisions.length > 0 && <DecisionsCard decisions={visit.decisions} />}
              </View>
            </Columns>
            {correcting && <CorrectionSheet visit={visit} onClose={() => setCorrecting(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
