import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteFormSheet } from '../site-form/site-form-sheet';
import { asField } from './as-field';
import { RecordPicker, type PickerProps } from './record-picker';

function SitePicker(props: PickerProps<'listSites'> & { clientId?: string | null }): ReactNode {
  const { t } = useTranslation('setup');
  return (
    <RecordPicker
      {...props}
      endpoint="listSites"
      toOption={({ id, label, address, clientName }) => ({
        value: id,
        label,
        detail: props.clientId ? address : [clientName, address].filter(Boolean).join(' · '),
      })}
      adding={{ label: t('collections.sites.add'), Editor: SiteFormSheet }}
    />
  );
}

export const SiteField = asField(SitePicker);
