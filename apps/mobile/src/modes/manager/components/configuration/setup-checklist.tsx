import type { SetupProgress } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clients } from '../clients/clients';
import { contracts } from '../contracts/contracts';
import type { Collection } from '../records/collection';
import { useRecordEditor } from '../records/use-record-editor';
import { services } from '../services/services';
import { sites } from '../sites/sites';
import { skills } from '../skills/skills';
import { technicians } from '../technicians/technicians';
import { templates } from '../templates/templates';
import { ChecklistStep, type StepPlace } from './checklist-step';
import { Button, Card, ProgressBar, Text } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

/** Each comes after whatever its form asks for. */
const STEPS: Collection[] = [skills, services, clients, contracts, sites, templates, technicians];

function CollectionStep({ collection, ...place }: StepPlace & { collection: Collection }): ReactNode {
  const { t } = useTranslation('setup');
  const { canCreate, open, sheet } = useRecordEditor(collection);
  return (
    <>
      <ChecklistStep
        {...place}
        title={t(`collections.${collection.name}.add`)}
        hint={canCreate ? t(`collections.${collection.name}.hint`) : t('checklist.askAdmin')}
        onPress={canCreate ? open : undefined}
      />
      {sheet}
    </>
  );
}

export function SetupChecklist({
  progress,
  onEditCompany,
}: {
  progress: SetupProgress;
  onEditCompany(): void;
}): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  const finished = [progress.company.depot !== null, ...STEPS.map(({ name }) => progress[name] > 0)];
  const [depotPlace, ...places] = finished.map((isDone, index) => ({
    number: index + 1,
    isDone,
    isNext: index === finished.indexOf(false),
  }));
  const [done, total] = [finished.filter(Boolean).length, finished.length];
  const summary = t('checklist.progress', { done, total });

  return (
    <Card flush className="desk:w-[420px]">
      <View className="gap-2 p-4">
        <Text variant="heading" role="heading">
          {t(done === total ? 'checklist.ready' : 'checklist.title')}
        </Text>
        <ProgressBar value={done / total} label={summary} tone="success" />
        <Text variant="caption">{summary}</Text>
        {done === total && (
          <Button
            className="mt-2"
            icon="add"
            label={t('checklist.firstIntervention')}
            onPress={() => navigation.navigate('InterventionEditor')}
          />
        )}
      </View>
      <ChecklistStep
        {...depotPlace}
        title={t('checklist.depot')}
        hint={t('checklist.depotHint')}
        onPress={onEditCompany}
      />
      {STEPS.map((collection, index) => (
        <CollectionStep key={collection.name} collection={collection} {...places[index]} />
      ))}
    </Card>
  );
}
