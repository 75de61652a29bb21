import type { Round, SuggestedOrder } from '@roundbook/contract';
import { indexById } from '@roundbook/domain';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBestOrder } from '../../hooks/use-planning';
import { WorkName } from '../deploy/work-name';
import { FigureTiles } from './figure-tiles';
import { Button, Sheet, Tag, Text, toast } from '@/components/kit';
import { useIsNarrow } from '@/hooks';

function SuggestedStops({ round, suggestion }: { round: Round; suggestion: SuggestedOrder }): ReactNode {
  const { t } = useTranslation('planning');
  const isNarrow = useIsNarrow();
  const stops = indexById(round.stops);
  return suggestion.order
    .flatMap((id) => stops.get(id) ?? [])
    .map((stop, index) => {
      const was = suggestion.seenOrder.indexOf(stop.id);
      return (
        <View key={stop.id} className="flex-row items-center gap-3">
          <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-primary-tint">
            <Text variant="label" tone="info" tabular>
              {index + 1}
            </Text>
          </View>
          <View className={clsx('flex-1 gap-x-3 gap-y-1', !isNarrow && 'flex-row items-center')}>
            <View className="shrink grow">
              <WorkName work={stop} />
            </View>
            {was !== index && (
              <Tag
                icon={was > index ? 'arrow-upward' : 'arrow-downward'}
                label={t('bestOrder.wasStop', { place: was + 1 })}
              />
            )}
          </View>
        </View>
      );
    });
}

export function BestOrderButton({ round }: { round: Round }): ReactNode {
  const { t } = useTranslation('planning');
  const { suggest, adopt } = useBestOrder(round);
  const [suggestion, setSuggestion] = useState<SuggestedOrder | null>(null);
  const close = (): void => setSuggestion(null);

  async function ask(): Promise<void> {
    const found = await suggest();
    if (found.order.join() !== found.seenOrder.join()) setSuggestion(found);
    else toast.success(t(found.exact ? 'bestOrder.alreadyBest' : 'bestOrder.noneBetter'));
  }

  async function accept(accepted: SuggestedOrder): Promise<void> {
    await adopt(accepted).finally(close);
    toast.success(t('bestOrder.done'));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="auto-fix-high"
        label={t('bestOrder.action')}
        disabled={round.stops.length < 2}
        onPress={ask}
      />
      {suggestion && (
        <Sheet
          title={t('bestOrder.action')}
          subtitle={t(suggestion.exact ? 'bestOrder.exact' : 'bestOrder.searched')}
          onClose={close}
          footer={
            <>
              <Button variant="neutral" label={t('bestOrder.keep')} onPress={close} />
              <Button icon="check" label={t('bestOrder.use')} onPress={() => accept(suggestion)} />
            </>
          }
        >
          <FigureTiles
            figures={['travelKm', 'travelMin']}
            before={suggestion.before}
            after={suggestion.after}
          />
          <SuggestedStops round={round} suggestion={suggestion} />
        </Sheet>
      )}
    </>
  );
}
