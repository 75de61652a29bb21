import { localDate } from '@roundbook/contract';
import { isOver } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_VALUES, valuesOf } from '../components/editor/editor-values';
import { InterventionForm } from '../components/editor/intervention-form';
import { SetupNeeded } from '../components/editor/setup-needed';
import { startingWindow, type WorkWindow } from '../components/editor/windows';
import { useLacksSetup, useStartingSite } from '../hooks/use-editor-data';
import { useIntervention } from '../hooks/use-interventions';
import { EmptyState, ErrorState, Screen, SkeletonCards } from '@/components/kit';
import { useNow } from '@/hooks';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';
import { useIdentity } from '@/stores/session';

interface WaitingProps {
  query: { error: unknown; refetch(): unknown };
  title?: string;
}

function Waiting({ query, title }: WaitingProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <SkeletonCards />}
    </Screen>
  );
}

function NewIntervention({ window }: { window: WorkWindow }): ReactNode {
  const { siteId = '', technicianId = null } = useParams<'InterventionEditor'>();
  const site = useStartingSite(siteId);
  if (useLacksSetup()) return <SetupNeeded />;
  if (siteId && !site.data) return <Waiting query={site} />;
  return (
    <InterventionForm
      initial={{ ...BLANK_VALUES, ...window, technicianId, siteId, clientId: site.data?.clientId ?? '' }}
    />
  );
}

function CopiedIntervention({ id, window }: { id: string; window: WorkWindow }): ReactNode {
  const { t } = useTranslation('dispatch');
  const now = useNow();
  const query = useIntervention(id);
  const original = query.data;
  if (!original) return <Waiting query={query} />;
  const afresh = { reference: '', technicianId: null, ...(original.plannedEnd < now && window) };
  return (
    <>
      <ScreenHeader title={t('editor.copy', { number: original.number })} />
      <InterventionForm initial={{ ...valuesOf(original), ...afresh }} />
    </>
  );
}

function EditedIntervention({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation();
  const query = useIntervention(id);
  const work = query.data;
  if (!work) return <Waiting query={query} title={t('detail.title')} />;
  const duplicate = {
    label: t('detail.duplicate'),
    onPress: () => navigation.replace('InterventionEditor', { copyOf: id }),
  };
  return (
    <>
      <ScreenHeader title={t('editor.edit', { number: work.number })} />
      {isOver(work.status) ? (
        <Screen>
          <EmptyState icon="lock" title={t('editor.over')} hint={t('editor.overHint')} action={duplicate} />
        </Screen>
      ) : (
        <InterventionForm initial={valuesOf(work)} edited={work} />
      )}
    </>
  );
}

export function InterventionEditorScreen(): ReactNode {
  const { id, copyOf, date } = useParams<'InterventionEditor'>();
  const window = startingWindow(localDate.safeParse(date).data, useNow(), useIdentity().company.timeZone);
  if (id) return <EditedIntervention key={id} id={id} />;
  return copyOf ? (
    <CopiedIntervention key={copyOf} id={copyOf} window={window} />
  ) : (
    <NewIntervention window={window} />
  );
}
