import { TECHNICIAN_DEFAULTS, newUserInput, type Account } from '@roundbook/contract';
import { suggestUsername } from '@roundbook/domain';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProfileFields, typedProfile } from '../technicians/profile-fields';
import { CredentialsSheet } from './credentials-sheet';
import { RoleField } from './role-field';
import { useApiMutation } from '@/api';
import { Columns, FormSheet, TextField, useAppForm } from '@/components/kit';

const PROFILE_FIELDS = Object.keys(TECHNICIAN_DEFAULTS) as (keyof typeof TECHNICIAN_DEFAULTS)[];

interface NewAccountSheetProps {
  /** Leaves out the choice of role. */
  forTechnician?: boolean;
  onClose(): void;
  onCreated?(account: Account): void;
}

export function NewAccountSheet({ forTechnician, onClose, onCreated }: NewAccountSheetProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const creation = useApiMutation('createUser', { gcTime: 0, onSuccess: ({ user }) => onCreated?.(user) });
  const form = useAppForm({
    schema: newUserInput,
    defaultValues: {
      ...typedProfile({ ...TECHNICIAN_DEFAULTS, displayName: '' }),
      username: '',
      role: forTechnician ? 'technician' : 'dispatcher',
    },
    onSubmit: (body) => creation.mutateAsync({ body }),
  });
  const { control, setValue, getFieldState, resetField } = form;
  const [role, displayName] = useWatch({ control, name: ['role', 'displayName'] });

  useEffect(() => {
    const { isTouched, invalid } = getFieldState('username');
    if (!isTouched) setValue('username', suggestUsername(displayName), { shouldValidate: invalid });
  }, [displayName, getFieldState, setValue]);

  // A profile that is no longer shown must neither be saved nor hold the form back.
  useEffect(() => {
    if (role !== 'technician') PROFILE_FIELDS.forEach((name) => resetField(name));
  }, [role, resetField]);

  if (creation.data) return <CredentialsSheet issued={creation.data} onClose={onClose} />;
  return (
    <FormSheet
      form={form}
      title={t(forTechnician ? 'collections.technicians.new' : 'collections.users.new')}
      submitLabel={t('common:actions.create')}
      onClose={onClose}
    >
      <Columns minWidth={200}>
        <TextField
          form={form}
          name="displayName"
          label={t('account.fullName')}
          autoCapitalize="words"
          autoFocus
        />
        <TextField
          form={form}
          name="username"
          label={t('account.username')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
      </Columns>
      {!forTechnician && <RoleField form={form} name="role" label={t('account.role')} />}
      {role === 'technician' && <ProfileFields form={form} />}
    </FormSheet>
  );
}
