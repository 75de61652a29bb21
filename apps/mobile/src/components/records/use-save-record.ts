import type { ApiReply, ApiRequest, RecordKind } from '@roundbook/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api';
import { toast } from '@/components/kit';

/** The props of every form for a configuration record. With no `record`, it creates one. */
export interface EditorProps<Stored> {
  record?: Stored;
  /** What a new record starts with. */
  defaults?: { clientId?: string | null; label?: string };
  onClose(): void;
  onSaved?(record: Stored): void;
}

type Save = `${'create' | 'update'}${RecordKind}`;
type Stored<Kind extends RecordKind> = ApiReply<`get${Kind}`> & { id: string };

/** A form's `onSubmit`: creates or updates the record, says so and closes the form. */
export function useSaveRecord<Kind extends RecordKind>(
  kind: Kind,
  { record, onClose, onSaved }: EditorProps<Stored<Kind>>,
): <Body extends ApiRequest<`create${Kind}`>['body']>(
  body: Body,
  seen: { version: number },
) => Promise<void> {
  const { t } = useTranslation();
  const { mutateAsync } = useApiMutation<Save>(record ? `update${kind}` : `create${kind}`);
  return async (body, { version }) => {
    const request = record ? { params: { id: record.id }, body: { ...body, version } } : { body };
    const saved = await mutateAsync(request as ApiRequest<Save>);
    toast.success(t('words.saved'));
    onClose();
    onSaved?.(saved as Stored<Kind>);
  };
}
