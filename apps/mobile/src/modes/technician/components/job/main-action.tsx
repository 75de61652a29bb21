import { stepAfter, type FieldStep } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextJobIn } from '../../day/agenda';
import { isUnderWay, owesReport } from '../../day/job-state';
import { useAgenda } from '../../hooks/use-agenda';
import { useVisitActions } from '../../hooks/use-visit-actions';
import { STEP_ICONS } from '../job-look';
import { Button, confirm, Icon, Text, toast, type ButtonProps } from '@/components/kit';
import { useDebounced, useFormat } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import type { Job } from '@/offline';
import { colors } from '@/theme';

// Steps cannot be undone. For this long the button gives way to a receipt, which a second tap cannot press.
const RECEIPT_MS = 1000;

interface MainActionProps {
  job: Job;
  onOpen(visitId: string): void;
}

function StepReceipt(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="status"
      className="min-h-[60px] flex-row items-center justify-center gap-2 rounded-card bg-success-tint"
    >
      <Icon name="check-circle" size={26} color={colors.success.DEFAULT} />
      <Text variant="strong" tone="success" selectable={false} className="text-xl">
        {t('words.saved')}
      </Text>
    </View>
  );
}

/** The one thing to do next: a step, then the report, then the next stop. */
function NextActionButton({ job, onOpen }: MainActionProps): ReactNode {
  const { t } = useTranslation('technician');
  const format = useFormat();
  const navigation = useAppNavigation();
  const agenda = useAgenda();
  const { advance } = useVisitActions(job.visitId);
  const next = agenda && nextJobIn(agenda);

  function doubtAboutStarting(): string | undefined {
    if (next && isUnderWay(next))
      return t('start.otherUnderWay', { number: next.number, site: next.site.label });
    if (agenda && job.scheduledDate > agenda.date)
      return t('start.early', { date: format.date(job.scheduledDate, 'long') });
  }

  async function take(step: FieldStep): Promise<void> {
    const message = step === 'travelling' && doubtAboutStarting();
    if (!message || (await confirm({ title: t('start.title'), message, confirmLabel: t('start.anyway') })))
      await advance(step);
  }

  function action(): ButtonProps {
    const step = job.outcome === null && stepAfter(job.status);
    if (step) {
      // The button is not given the promise: a spinner would only flicker before the receipt.
      const onPress = (): void => void take(step).catch(toast.error);
      return { label: t(`steps.${step}`), icon: STEP_ICONS[step], onPress };
    }
    if (owesReport(job)) {
      const onPress = (): void => navigation.navigate('JobReport', { visitId: job.visitId });
      return { label: t('report.complete'), icon: 'edit-note', onPress };
    }
    if (!next)
      return {
        label: t('job.backHome'),
        variant: 'secondary',
        onPress: () => navigation.navigate('Home', {}),
      };
    const label = t('job.next', { time: format.time(next.scheduledStart) });
    return { label, icon: 'arrow-forward', variant: 'secondary', onPress: () => onOpen(next.visitId) };
  }

  return <Button large {...action()} />;
}

export function MainAction({ job, onOpen }: MainActionProps): ReactNode {
  const hasStatusJustChanged = useDebounced(job.status, RECEIPT_MS) !== job.status;
  return hasStatusJustChanged ? <StepReceipt /> : <NextActionButton job={job} onOpen={onOpen} />;
}
