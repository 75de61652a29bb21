import type { Deployable } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/kit';
import { useAppNavigation, useParams } from '@/navigation';

// As many ids as fit an address that can be reloaded.
const LARGEST_SELECTION = 150;

export function UnassignedNotice({
  works,
  ticked,
}: {
  works: readonly Deployable[];
  ticked: ReadonlySet<string>;
}): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation();
  const { from, to, rolloutId } = useParams<'Deploy'>();
  const waiting = works.filter(({ obstacle }) => obstacle === 'noTechnician').map(({ id }) => id);
  if (waiting.length === 0) return null;

  const chosen = waiting.filter((id) => ticked.has(id));
  const plansSelection = chosen.length > 0 && chosen.length <= LARGEST_SELECTION;
  const scope = plansSelection ? { interventionIds: chosen } : { rolloutId };
  return (
    <Banner
      message={t('deploy.unassigned', { count: waiting.length })}
      action={{
        variant: 'link',
        icon: 'auto-fix-high',
        label: plansSelection ? t('deploy.planSelection', { total: chosen.length }) : t('deploy.autoPlan'),
        onPress: () => navigation.navigate('AutoPlan', { from, to, ...scope }),
      }}
    />
  );
}
