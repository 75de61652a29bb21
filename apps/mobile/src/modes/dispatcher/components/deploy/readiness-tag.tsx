import type { Deployable, DeployFailure } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarningText } from '../assignment-warnings/use-warning-text';
import { Tag } from '@/components/kit';

export function ReasonTag({
  reason,
  missingSkillNames,
}: Pick<DeployFailure, 'reason' | 'missingSkillNames'>): ReactNode {
  const { t } = useTranslation('dispatch');
  const textOf = useWarningText();
  const label =
    reason === 'missingSkills'
      ? textOf({ kind: reason, skillNames: missingSkillNames })
      : t(`deploy.reasons.${reason}`);
  return <Tag tone="danger" icon="block" label={label} />;
}

export function ReadinessTag({ work, pending }: { work: Deployable; pending: boolean }): ReactNode {
  const { t } = useTranslation('dispatch');
  if (pending) return <Tag tone="amber" icon="cloud-upload" label={t('deploy.pending')} />;
  if (work.obstacle) return <ReasonTag reason={work.obstacle} missingSkillNames={work.missingSkillNames} />;
  if (work.absenceRequested)
    return <Tag tone="warning" icon="warning-amber" label={t('deploy.absenceRequested')} />;
  return <Tag tone="success" icon="check" label={t('deploy.ready')} />;
}
