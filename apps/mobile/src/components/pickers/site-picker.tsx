import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteFormSheet } from '../site-form/site-form-sheet';
import { asField } from './as-field';
import { RecordPicker, type PickerProps } from './record-picker';

interface SitePickerProps extends PickerProps<'listSites'> {
  clientId?: string | null;
  /** Offers to add a site, and then picks it. */
  canAdd?: boolean;
}

export function SitePicker({ clientId, canAdd, ...props }: SitePickerProps): ReactNode {
  const { t } = useTranslation('setup');
  const [newLabel, setNewLabel] = useState<string | null>(null);
  return (
    <>
      <RecordPicker
        {...props}
        endpoint="listSites"
        filter={{ clientId: clientId || undefined }}
        toOption={({ id, label, address, clientName }) => ({
          value: id,
          label,
          detail: clientId ? address : `${clientName} · ${address}`,
        })}
        create={canAdd ? { label: t('collections.sites.add'), onPress: setNewLabel } : undefined}
      />
      {newLabel !== null && (
        <SiteFormSheet
          defaults={{ clientId, label: newLabel }}
          onClose={() => setNewLabel(null)}
          onSaved={(site) => {
            props.onChange(site.id);
            props.onPick?.(site);
          }}
        />
      )}
    </>
  );
}

export const SiteField = asField(SitePicker);
