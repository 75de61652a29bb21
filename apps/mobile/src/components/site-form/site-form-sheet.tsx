import { siteDetailsInput, typedPosition, type Site } from '@roundbook/contract';
import { MANAGERS, positionOf } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientField } from '../pickers/client-picker';
import { PositionField, positionText } from '../position/position-field';
import { useRecordForm, type EditorProps } from '../records/use-record-form';
import { Columns, FormSheet, TextField } from '@/components/kit';
import { useIdentity } from '@/stores/session';

const siteForm = siteDetailsInput
  .extend({ position: typedPosition })
  .transform(({ position, ...details }) => ({ ...details, ...position }));

const BLANK = { address: '', reference: '', contactName: '', contactPhone: '', accessNotes: '' };

export function SiteFormSheet(props: EditorProps<Site>): ReactNode {
  const { t } = useTranslation('setup');
  const { record, defaults } = props;
  const { user } = useIdentity();
  const { form, ...frame } = useRecordForm('Site', props, siteForm, {
    ...(record ?? { ...BLANK, clientId: defaults?.clientId ?? '', label: defaults?.label ?? '' }),
    position: positionText(record && positionOf(record)),
  });

  return (
    <FormSheet {...frame} form={form}>
      <ClientField
        form={form}
        name="clientId"
        label={t('collections.clients.one')}
        disabled={Boolean(record)}
        canAdd={MANAGERS.includes(user.role)}
      />
      <Columns minWidth={200}>
        <TextField form={form} name="label" label={t('site.label')} />
        <TextField form={form} name="reference" label={t('site.reference')} optional />
      </Columns>
      <TextField form={form} name="address" label={t('site.address')} optional />
      <PositionField
        form={form}
        name="position"
        label={t('site.position')}
        hint={t('site.positionHint')}
        optional
      />
      <Columns minWidth={200}>
        <TextField
          form={form}
          name="contactName"
          label={t('site.contactName')}
          autoCapitalize="words"
          optional
        />
        <TextField form={form} name="contactPhone" label={t('site.contactPhone')} inputMode="tel" optional />
      </Columns>
      <TextField
        form={form}
        name="accessNotes"
        label={t('site.accessNotes')}
        hint={t('site.accessHint')}
        multiline
        optional
      />
    </FormSheet>
  );
}
