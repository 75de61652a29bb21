import type { RoundStop } from '@roundbook/contract';
import { hasSetOut, minutesBetween } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Tag, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useAppNavigation } from '@/navigation';

const SHORTEST_WAIT_MIN = 5;

/** The drive that leads to a stop. */
export function LegConnector({ stop }: { stop: RoundStop }): ReactNode {
  const { t } = useTranslation(['board', 'dispatch']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { travelProblem: problem, travelMinEst, travelKmEst } = stop;
  const wait = minutesBetween(stop.expectedArrival, stop.expectedStart);
  return (
    <View className="ml-[30px] min-h-10 flex-row flex-wrap items-center gap-x-2 gap-y-1 border-l-2 border-line-strong py-2.5 pl-4">
      {(!problem || travelKmEst > 0) && (
        <>
          <Icon name="directions-car" size={16} />
          <Text testID="leg" variant="label" tabular>
            {t('round.leg', { duration: format.duration(travelMinEst), km: format.km(travelKmEst) })}
          </Text>
        </>
      )}
      {problem ? (
        <Tag tone="danger" icon="wrong-location" label={t(`round.problems.${problem}`)} />
      ) : (
        <Text variant="caption" tabular className="shrink font-normal">
          {t('round.arrival', { time: format.time(stop.expectedArrival) })}
          {wait >= SHORTEST_WAIT_MIN &&
            !hasSetOut(stop.status) &&
            `, ${t('round.wait', { duration: format.duration(wait) })}`}
        </Text>
      )}
      {(problem === 'noPosition' || problem === 'offRoad') && (
        <Button
          compact
          variant="link"
          label={t('dispatch:detail.openSite')}
          onPress={() => navigation.navigate('Site', { id: stop.siteId })}
        />
      )}
    </View>
  );
}
