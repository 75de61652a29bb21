import type { ApiReply, ApiRequest, RecordKind } from '@roundbook/contract';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiMutation } from '@/api';
import { toast, useAppForm, type AppForm } from '@/components/kit';

/** The props of every form for a configuration record. With no `record`, it creates one. */
export interface EditorProps<Stored> {
  record?: Stored;
  /** What a new record starts with. */
  defaults?: { clientId?: string | null; label?: string };
  onClose(): void;
  onSaved?(record: Stored): void;
}

type Save = `${'create' | 'update'}${RecordKind}`;
type Body<Kind extends RecordKind> = ApiRequest<`create${Kind}`>['body'];
type Stored<Kind extends RecordKind> = ApiReply<`get${Kind}`> & { id: string; version: number };

/** A form that creates or updates the record, says so and closes; with the other props of its sheet. */
export function useRecordForm<Kind extends RecordKind, Input extends FieldValues, Output extends Body<Kind>>(
  kind: Kind,
  { record, onClose, onSaved }: EditorProps<Stored<Kind>>,
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): { form: AppForm<Input, Output>; title: string; onClose(): void } {
  const { t } = useTranslation(['setup', 'common']);
  const noun = kind.toLowerCase() as Lowercase<RecordKind>;
  const { mutateAsync } = useApiMutation<Save>(record ? `update${kind}` : `create${kind}`);
  const form = useAppForm({
    schema,
    defaultValues,
    version: record?.version,
    async onSubmit(body, { version }) {
      const request = record ? { params: { id: record.id }, body: { ...body, version } } : { body };
      const saved = await mutateAsync(request as ApiRequest<Save>);
      toast.success(t('common:words.saved'));
      onClose();
      onSaved?.(saved as Stored<Kind>);
    },
  });
  return { form, onClose, title: t(`collections.${noun}s.${record ? 'edit' : 'new'}`) };
}
