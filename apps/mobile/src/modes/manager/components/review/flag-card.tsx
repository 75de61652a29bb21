import type { VisitReview } from '@roundbook/contract';
import type { ReviewFlag } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDecideBilling } from '../../hooks/use-review';
import { AcceptFlagButton } from './accept-flag-button';
import { Actions, Button, Card, Icon, Text } from '@/components/kit';
import { StoredPhotos } from '@/components/report-view/stored-photos';
import { useFormat } from '@/hooks';
import { colors } from '@/theme';

interface FlagProps {
  flag: ReviewFlag;
  visit: VisitReview;
  onCorrect(): void;
}

function FlagEvidence({ flag, visit }: FlagProps): ReactNode {
  const { t } = useTranslation(['monthEnd', 'common']);
  const format = useFormat();
  if (flag === 'overlap') {
    return visit.overlaps.map(({ visitId, number, travellingAt, endedAt }) => (
      <Text key={visitId} variant="label" tabular>
        #{number} · {format.dateTimeRange(travellingAt, endedAt)}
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

function FlagActions({ flag, visit, onCorrect }: FlagProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const decideBilling = useDecideBilling(visit);
  const main = { compact: true, variant: 'secondary', disabled: visit.monthClosed } as const;

  switch (flag) {
    case 'missingReport':
      return <AcceptFlagButton flag={flag} visit={visit} label={t('decide.acceptNoReport')} />;
    case 'missingDistance':
      return <Button {...main} label={t('decide.enterDistance')} onPress={onCorrect} />;
    case 'forgottenFinish':
    case 'overlap':
    case 'clockSuspect':
      return (
        <>
          {visit.entry && <AcceptFlagButton flag={flag} visit={visit} label={t('decide.acceptTimes')} />}
          <Button
            {...main}
            label={t(visit.entry ? 'decide.correctTimes' : 'decide.finish')}
            onPress={onCorrect}
          />
        </>
      );
    default:
      return (
        <>
          <Button
            compact
            variant="neutral"
            label={t('decide.doNotBill')}
            onPress={() => decideBilling(false)}
          />
          <Button {...main} label={t('decide.bill')} onPress={() => decideBilling(true)} />
        </>
      );
  }
}

/** One thing that could make the visit's bill wrong, and the ways to settle it. */
export function FlagCard(props: FlagProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const estimate = useFormat().duration(props.visit.estimatedDurationMin);
  return (
    <Card tone="amber" className="gap-3">
      <View className="flex-row gap-2.5">
        <Icon name="warning-amber" color={colors.amber.DEFAULT} />
        <View className="flex-1 gap-1">
          <Text variant="strong" role="heading" aria-level={3}>
            {t(`flags.${props.flag}.label`)}
          </Text>
          <Text variant="secondary">{t(`flags.${props.flag}.hint`, { estimate })}</Text>
          <FlagEvidence {...props} />
        </View>
      </View>
      <Actions>
        <FlagActions {...props} />
      </Actions>
    </Card>
  );
}
