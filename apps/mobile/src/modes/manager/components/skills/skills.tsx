import type { Skill } from '@roundbook/contract';
import { MANAGERS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveButtons } from '../records/archive-buttons';
import type { Collection } from '../records/collection';
import { SummaryLine } from '../records/summary-line';
import { QualifiedTechnicians } from './qualified-technicians';
import { SkillFormSheet } from '@/components/records/skill-form-sheet';

function SkillSummary({ record: { technicianCount: count } }: { record: Skill }): ReactNode {
  const { t } = useTranslation('setup');
  return (
    <SummaryLine facts={[count > 0 ? t('collections.technicians.count', { count }) : t('skill.nobody')]} />
  );
}

export const skills: Collection<Skill> = {
  kind: 'Skill',
  name: 'skills',
  icon: 'workspace-premium',
  creators: MANAGERS,
  titleOf: ({ name }) => name,
  Summary: SkillSummary,
  Details: ({ record }) => <QualifiedTechnicians skillIds={[record.id]} />,
  Lifecycle: (props) => <ArchiveButtons kind="Skill" name={props.record.name} {...props} />,
  Editor: SkillFormSheet,
};
