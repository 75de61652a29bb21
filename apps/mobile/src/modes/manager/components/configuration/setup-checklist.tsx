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
const COLLECTIONS: Collection[] = [skills, services, clients, contracts, sites, templates, technicians];
const OPTIONAL: Collection[] = [skills, templates];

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
  const steps = [
    { isDone: progress.company.depot !== null, isOptional: false },
    ...COLLECTIONS.map((each) => ({ isDone: progress[each.name] > 0, isOptional: OPTIONAL.includes(each) })),
  ];
  const furthest = steps.findLastIndex(({ isDone }) => isDone);
  const next = steps.findIndex(
    ({ isDone, isOptional }, index) => !isDone && !(isOptional && index < furthest),
  );
  const placeOf = (index: number): StepPlace => ({
    ...steps[index],
    number: index + 1,
    isNext: index === next,
  });
  const isReady = steps.every(({ isDone, isOptional }) => isDone || isOptional);
  const done = steps.filter(({ isDone }) => isDone).length;
  const summary = t('checklist.progress', { done, total: steps.length });

  return (
    <Card flush className="desk:w-2/5">
      <View className="gap-2 p-4">
        <Text variant="heading" role="heading">
          {t(isReady ? 'checklist.ready' : 'checklist.title')}
        </Text>
        <ProgressBar value={done / steps.length} label={summary} tone="success" />
        <Text variant="caption">{summary}</Text>
        {isReady && (
          <Button
            className="mt-2"
            icon="add"
            label={t('checklist.firstIntervention')}
            onPress={() => navigation.navigate('InterventionEditor')}
          />
        )}
      </View>
      <ChecklistStep
        {...placeOf(0)}
        title={t('checklist.depot')}
        hint={t('checklist.depotHint')}
        onPress={onEditCompany}
      />
      {COLLECTIONS.map((collection, index) => (
        <CollectionStep key={collection.name} collection={collection} {...placeOf(index + 1)} />
      ))}
    </Card>
  );
}
