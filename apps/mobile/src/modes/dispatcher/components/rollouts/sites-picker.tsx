import { unique } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContractSites } from '../../hooks/use-contract-sites';
import { PickerButton, SearchSheet, toast } from '@/components/kit';
import { asField } from '@/components/pickers/as-field';

interface SitesPickerProps {
  label: string;
  contractId: string | undefined;
  value: string[];
  onChange(siteIds: string[]): void;
  invalid?: boolean;
}

/** Shows a count rather than names, as hundreds may be chosen. */
function SitesPicker({ label, contractId, value, onChange, invalid }: SitesPickerProps): ReactNode {
  const { t } = useTranslation('rollouts');
  const [isOpen, setIsOpen] = useState(false);
  const { contract, findSiteIds } = useContractSites(contractId);

  function addMatches(search: string): void {
    findSiteIds(search).then((matches) => onChange(unique([...value, ...matches])), toast.error);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="place"
        text={value.length > 0 ? t('siteCount', { count: value.length }) : null}
        placeholder={contract ? undefined : t('work.contractFirst')}
        disabled={!contract}
        invalid={invalid}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      {isOpen && (
        <SearchSheet
          multiple
          label={label}
          source={{
            endpoint: 'listSites',
            request: (search) => ({ query: { search, clientId: contract?.clientId } }),
            toOption: (site) => ({ value: site.id, label: site.label, detail: site.address }),
          }}
          selected={value.map((id) => ({ value: id, label: '' }))}
          onChange={(selected) => onChange(selected.map((option) => option.value))}
          create={{ label: t('work.addMatches'), onPress: addMatches }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export const SitesField = asField(SitesPicker);
