import { ROLES, type Role } from '@roundbook/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, useField, type BoundFieldProps } from '@/components/kit';

export function RoleField<Values extends FieldValues>(props: BoundFieldProps<Values>): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const role: Role = useField(props).control.value;
  return (
    <SelectField
      {...props}
      hint={t(`account.roleHints.${role}`)}
      options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
    />
  );
}
