import { FIELD_STEPS, type FieldStep, type Instant } from '@roundbook/domain';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STEP_ICONS } from '../job-look';
import { Icon, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import type { Job } from '@/offline';
import { colors, STATUS_TONES } from '@/theme';

const Step = memo(function Step({ step, at }: { step: FieldStep; at: Instant | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="listitem" className="min-w-16 grow items-center">
      <View className="mb-1.5 flex-row items-center gap-1 self-stretch">
        <View className={clsx('h-0.5 flex-1', step !== 'travelling' && 'bg-line')} />
        <View
          className="h-8 w-8 items-center justify-center rounded-full"
          style={{ backgroundColor: at ? colors[STATUS_TONES[step]].DEFAULT : colors.muted }}
        >
          <Icon name={STEP_ICONS[step]} size={17} color={at ? colors.white : colors.ink.subtle} />
        </View>
        <View className={clsx('h-0.5 flex-1', step !== 'done' && 'bg-line')} />
      </View>
      <Text variant="caption" className="text-center">
        {t(`statuses.${step}`)}
      </Text>
      <Text variant="label" tabular className={at ? 'text-ink' : 'text-ink-subtle'}>
        {at ? format.time(at) : '–'}
      </Text>
    </View>
  );
});

export function StepTrail({ job }: { job: Job }): ReactNode {
  const times = [job.travellingAt, job.onsiteAt, job.workingAt, job.status === 'done' ? job.endedAt : null];
  return (
    <View role="list" className="-mx-3 flex-row flex-wrap gap-y-2">
      {FIELD_STEPS.map((step, index) => (
        <Step key={step} step={step} at={times[index]} />
      ))}
    </View>
  );
}
