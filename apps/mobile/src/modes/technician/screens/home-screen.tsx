import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaList } from '../components/home/agenda-list';
import { JobDetail } from '../components/job/job-detail';
import { WorkPlaceholder } from '../components/work-placeholder';
import { useAgenda } from '../hooks/use-agenda';
import { useInterruptedPhotos } from '../hooks/use-interrupted-photos';
import { useRefresh } from '../hooks/use-refresh';
import { EmptyState, IconButton, SplitView } from '@/components/kit';
import { useIsDesk } from '@/hooks';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';
import { useJob } from '@/offline';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('technician');
  const navigation = useAppNavigation<'Home'>();
  const { visitId } = useParams<'Home'>();
  const refresh = useRefresh();
  const isDesk = useIsDesk();
  const agenda = useAgenda();
  const selected = useJob(visitId ?? '');
  useInterruptedPhotos();

  // A tablet turned upright no longer shows the selection.
  useEffect(() => {
    if (visitId && !isDesk) navigation.setParams({ visitId: undefined });
  }, [isDesk, navigation, visitId]);

  const open = useCallback(
    (id: string) =>
      isDesk ? navigation.setParams({ visitId: id }) : navigation.navigate('Job', { visitId: id }),
    [isDesk, navigation],
  );
  const refreshButton = useMemo(
    () => <IconButton variant="onDark" icon="refresh" label={t('home.refresh')} onPress={refresh} />,
    [refresh, t],
  );

  if (!agenda) return <WorkPlaceholder />;
  return (
    <>
      <ScreenHeader>{refreshButton}</ScreenHeader>
      <SplitView
        listWidth={440}
        list={<AgendaList agenda={agenda} selectedId={visitId} onOpen={open} />}
        detail={
          selected ? (
            <JobDetail key={visitId} visitId={selected.visitId} onOpen={open} />
          ) : (
            <EmptyState icon="assignment" title={t('home.choose')} />
          )
        }
      />
    </>
  );
}
