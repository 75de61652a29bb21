import type { VisitReview } from '@roundbook/contract';
import { BILLING_FLAGS, TIME_FLAGS, type ReviewFlag } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDecideBilling } from '../../hooks/use-review';
import { AcceptFlagsButton } from './accept-flags-button';
import { Button, Card, Icon, Text } from '@/components/kit';
import { StoredPhotos } from '@/components/report-view/stored-photos';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import { colors } from '@/theme';

function FlagEvidence({ flag, visit }: { flag: ReviewFlag; visit: VisitReview }): ReactNode {
  const { t } = useTranslation(['monthEnd', 'common']);
  const format = useFormat();
  if (flag === 'overlap') {
    return visit.overlaps.map(({ visitId, number, travellingAt, endedAt }) => (
      <Text key={visitId} variant="label" tabular>
        {formatInterventionNumber(number)} · {format.dateTimeRange(travellingAt, endedAt)}
      </Text>
    ));
  }
  if (flag !== 'failedVisit' || !visit.failureReason) return null;
  return (
    <>
      <Text variant="label">
        {[t(`common:failureReasons.${visit.failureReason}`), visit.failureNote].filter(Boolean).join(' · ')}
      </Text>
      {visit.failurePhotoId && (
        <StoredPhotos label={t('visit.failurePhoto')} photos={[{ id: visit.failurePhotoId }]} />
      )}
    </>
  );
}

interface FlagGroupProps {
  flags: ReviewFlag[];
  visit: VisitReview;
  /** The buttons that settle them. */
  children: ReactNode;
}

function FlagGroup({ flags, visit, children }: FlagGroupProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const estimate = useFormat().duration(visit.estimatedDurationMin);
  if (flags.length === 0) return null;
  return (
    <View className="-mt-px gap-3 border-t border-amber-tint p-4 tablet:flex-row tablet:items-center">
      <View className="gap-3 tablet:flex-1">
        {flags.map((flag) => (
          <View key={flag} className="flex-row gap-2.5">
            <Icon name="warning-amber" color={colors.amber.DEFAULT} />
            <View className="flex-1 gap-0.5">
              <Text variant="strong" role="heading" aria-level={3}>
                {t(`flags.${flag}.label`)}
              </Text>
              <Text variant="secondary">{t(`flags.${flag}.hint`, { estimate })}</Text>
              <FlagEvidence flag={flag} visit={visit} />
            </View>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-end gap-2 tablet:max-w-[55%]">{children}</View>
    </View>
  );
}

/** Whatever could make the visit's bill wrong, each with the ways to settle it. */
export function FlagsCard({ visit, onCorrect }: { visit: VisitReview; onCorrect(): void }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const decideBilling = useDecideBilling(visit);
  const raised = <Flag extends ReviewFlag>(...flags: Flag[]): Flag[] =>
    flags.filter((flag) => visit.flags.includes(flag));
  const main = { compact: true, variant: 'secondary', disabled: visit.monthClosed } as const;

  return (
    <Card flush tone="amber">
      <FlagGroup visit={visit} flags={raised(...TIME_FLAGS)}>
        {visit.entry && (
          <AcceptFlagsButton visit={visit} flags={raised(...TIME_FLAGS)} label={t('decide.acceptTimes')} />
        )}
        <Button
          {...main}
          label={t(visit.entry ? 'decide.correctTimes' : 'decide.finish')}
          onPress={onCorrect}
        />
      </FlagGroup>
      <FlagGroup visit={visit} flags={raised(...BILLING_FLAGS)}>
        <Button
          compact
          variant="neutral"
          label={t('decide.doNotBill')}
          onPress={() => decideBilling(false)}
        />
        <Button {...main} label={t('decide.bill')} onPress={() => decideBilling(true)} />
      </FlagGroup>
      <FlagGroup visit={visit} flags={raised('missingDistance')}>
        <Button {...main} label={t('decide.enterDistance')} onPress={onCorrect} />
      </FlagGroup>
      <FlagGroup visit={visit} flags={raised('missingReport')}>
        <AcceptFlagsButton visit={visit} flags={['missingReport']} label={t('decide.acceptNoReport')} />
      </FlagGroup>
    </Card>
  );
}
