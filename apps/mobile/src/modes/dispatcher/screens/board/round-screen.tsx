import { localDate, type RoundStop } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BestOrderButton } from '../../components/planning/best-order-button';
import { RoundMap } from '../../components/round/round-map';
import { RoundPlan } from '../../components/round/round-plan';
import { useAutoScroll } from '../../components/round/use-auto-scroll';
import { ToolButton } from '../../components/work/tool-button';
import { WorkSheet } from '../../components/work/work-sheet';
import { useRecalculate, useRound } from '../../hooks/use-round';
import { RecordAbsenceSheet } from '@/components/absences/record-absence-sheet';
import { Button, DateStepper, QueryView, Screen } from '@/components/kit';
import { TechnicianPicker } from '@/components/pickers/technician-picker';
import { useIsDesk, useToday } from '@/hooks';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';

export function RoundScreen(): ReactNode {
  const { t } = useTranslation(['board', 'dispatch']);
  const navigation = useAppNavigation<'Round'>();
  const params = useParams<'Round'>();
  const today = useToday();
  const isDesk = useIsDesk();
  const key = { technicianId: params.technicianId, date: localDate.safeParse(params.date).data ?? today };
  const query = useRound(key);
  const recalculate = useRecalculate(key);
  const [opened, setOpened] = useState<RoundStop>();
  const [isRecordingAbsence, setIsRecordingAbsence] = useState(false);
  const { scrollRef, onScroll, autoScroll } = useAutoScroll();
  const round = query.data;

  return (
    <View className="flex-1 flex-row bg-page">
      <ScreenHeader>
        <ToolButton
          variant="onDark"
          icon="event-busy"
          label={t('round.recordAbsence')}
          onPress={() => setIsRecordingAbsence(true)}
        />
      </ScreenHeader>
      <View className={isDesk ? 'w-[34rem] max-w-[65%] border-r border-line' : 'flex-1'}>
        <Screen
          scrollRef={scrollRef}
          onScroll={onScroll}
          onRefresh={query.refetch}
          footer={
            round &&
            round.stops.length > 0 && (
              <>
                {key.date >= today && <BestOrderButton round={round} />}
                <Button icon="refresh" label={t('round.recalculate')} onPress={recalculate} />
              </>
            )
          }
        >
          <View className="flex-row flex-wrap items-center gap-2">
            <View className="shrink grow-[99] basis-44">
              <TechnicianPicker
                label={t('dispatch:fields.technicianId')}
                value={key.technicianId}
                onChange={(technicianId) => technicianId && navigation.setParams({ technicianId })}
              />
            </View>
            <DateStepper
              className="grow"
              value={key.date}
              onChange={(date) => navigation.setParams({ date })}
            />
          </View>
          <QueryView query={query}>
            {(loaded) => (
              <RoundPlan
                round={loaded}
                autoScroll={autoScroll}
                onOpen={setOpened}
                map={!isDesk && <RoundMap round={loaded} className="h-56 rounded-card" onOpen={setOpened} />}
              />
            )}
          </QueryView>
        </Screen>
      </View>
      {isDesk && round && <RoundMap round={round} className="flex-1" onOpen={setOpened} />}
      {opened && <WorkSheet work={opened} onClose={() => setOpened(undefined)} />}
      {isRecordingAbsence && <RecordAbsenceSheet {...key} onClose={() => setIsRecordingAbsence(false)} />}
    </View>
  );
}
