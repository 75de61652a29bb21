import { localDate, type PlanRun } from '@roundbook/contract';
import { LIMITS, plannableDays } from '@roundbook/domain';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartPlan } from '../../hooks/use-planning';
import { describeError } from '@/api';
import { Banner, Button, DateRangePicker, Field, Screen, SectionCard, Switch, Text } from '@/components/kit';
import { useIsNarrow, useToday } from '@/hooks';
import { useAppNavigation, useParams } from '@/navigation';

const THOROUGH_SECONDS = 60;

/** A sick call cannot wait, so cover starts by itself unless the dispatcher came back from a `previous` try. */
export function PlanOptions({ previous }: { previous?: PlanRun['request'] }): ReactNode {
  const { t } = useTranslation('planning');
  const navigation = useAppNavigation<'AutoPlan'>();
  const today = useToday();
  const { interventionIds, rolloutId, coverTechnicianId, ...asked } = useParams<'AutoPlan'>();
  const from = localDate.safeParse(asked.from).data ?? today;
  const to = localDate.safeParse(asked.to).data ?? from;
  const [moveDeployed, setMoveDeployed] = useState(previous?.moveDeployed ?? false);
  const [movePinned, setMovePinned] = useState(previous?.movePinned ?? false);
  const [thorough, setThorough] = useState(previous?.seconds !== undefined);
  const { mutate, isPending, error } = useStartPlan();

  const days = plannableDays({ from, to }, today);
  const daysWereCut = days.from !== from || days.to !== to;
  const scope =
    (coverTechnicianId && 'cover') || (rolloutId && 'rollout') || (interventionIds && 'selection') || 'days';
  const seconds = thorough ? THOROUGH_SECONDS : undefined;
  const start = (): void =>
    mutate({
      body: { ...days, interventionIds, rolloutId, coverTechnicianId, moveDeployed, movePinned, seconds },
    });

  const startCover = useEffectEvent(() => {
    if (coverTechnicianId && !previous) start();
  });
  useEffect(() => startCover(), []);
  const isNarrow = useIsNarrow();
  const reassurance = (
    <Text variant="secondary" className="text-center tablet:flex-1 tablet:text-left">
      {t('options.reassurance')}
    </Text>
  );

  return (
    <Screen
      footer={
        <>
          {!isNarrow && reassurance}
          <Button icon="auto-fix-high" label={t('options.start')} busy={isPending} onPress={start} />
        </>
      }
    >
      {error && <Banner tone="danger" message={describeError(error)} />}
      <SectionCard icon="auto-fix-high" title={t(`options.scopes.${scope}.title`)}>
        <Text variant="secondary">{t(`options.scopes.${scope}.hint`)}</Text>
        <Field
          label={t('options.days')}
          hint={daysWereCut ? t('options.daysCut', { limit: LIMITS.planDays }) : undefined}
        >
          <DateRangePicker
            label={t('options.days')}
            looking="ahead"
            value={days}
            onChange={(range) => navigation.setParams(range)}
          />
        </Field>
        <Switch
          label={t('options.thorough')}
          hint={t('options.thoroughHint')}
          value={thorough}
          onChange={setThorough}
        />
      </SectionCard>
      <SectionCard icon="push-pin" title={t('options.existing')}>
        <Text variant="secondary">{t('options.existingHint')}</Text>
        <Switch
          label={t('options.moveDeployed')}
          hint={t('options.moveDeployedHint')}
          value={moveDeployed}
          onChange={setMoveDeployed}
        />
        <Switch label={t('options.movePinned')} value={movePinned} onChange={setMovePinned} />
      </SectionCard>
      {isNarrow && reassurance}
    </Screen>
  );
}
