import type { Intervention, InterventionInput } from '@roundbook/contract';
import { isDeployed, isUnderWay } from '@roundbook/domain';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCreateIntervention, useUpdateIntervention } from '../../hooks/use-intervention-actions';
import { editorSchema, type EditorForm, type EditorValues } from './editor-values';
import { PlaceSection } from './place-section';
import { TimingSection } from './timing-section';
import { WorkSection } from './work-section';
import {
  Banner,
  Button,
  Columns,
  FormScreen,
  SectionCard,
  toast,
  ToggleField,
  useAppForm,
} from '@/components/kit';
import { TechnicianField } from '@/components/pickers/technician-picker';
import { useAppNavigation } from '@/navigation';

interface InterventionFormProps {
  initial: EditorValues;
  /** With none, saving creates an intervention. */
  edited?: Intervention;
}

export function InterventionForm({ initial, edited }: InterventionFormProps): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation();
  const create = useCreateIntervention();
  const update = useUpdateIntervention();
  const saveAs = useRef<InterventionInput['status']>('planned');
  const status = edited?.status ?? 'draft';
  const underWay = isUnderWay(status);

  const form: EditorForm = useAppForm({
    schema: editorSchema,
    defaultValues: initial,
    version: edited?.version,
    async onSubmit(values, { version }) {
      const input = { ...values, status: saveAs.current };
      // Saving over someone else's change must not undo an assignment that they made meanwhile.
      const technicianId =
        values.technicianId === form.formState.defaultValues?.technicianId ? undefined : values.technicianId;
      const { id, number } = await (edited
        ? update(edited.id, { ...input, technicianId, version })
        : create(input));
      toast.success(t('editor.saved', { number }));
      if (edited) navigation.goBack();
      else navigation.replace('Intervention', { id });
    },
  });

  async function saveAsDraft(): Promise<void> {
    saveAs.current = 'draft';
    await form.submit();
    saveAs.current = 'planned';
  }

  return (
    <FormScreen
      form={form}
      width="wide"
      submitLabel={status === 'draft' ? t('editor.savePlanned') : undefined}
      actions={
        status === 'draft' && (
          <Button variant="secondary" label={t('editor.saveDraft')} onPress={saveAsDraft} />
        )
      }
    >
      {underWay && <Banner message={t('editor.underWay')} />}
      <Columns minWidth={480}>
        <View className="gap-4">
          <PlaceSection form={form} disabled={underWay} />
          <WorkSection form={form} underWay={underWay} />
        </View>
        {!underWay && (
          <View className="gap-4">
            <TimingSection form={form} edited={edited} />
            <SectionCard icon="person" tone="success" title={t('editor.who')}>
              <ToggleField form={form} name="subcontracted" label={t('fields.subcontracted')} />
              {!isDeployed(status) && (
                <TechnicianField
                  form={form}
                  name="technicianId"
                  label={t('fields.technicianId')}
                  hint={t('editor.technicianHint')}
                  optional
                />
              )}
            </SectionCard>
          </View>
        )}
      </Columns>
    </FormScreen>
  );
}
