import { EMPLOYMENTS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardView } from './use-board-view';
import { Button, Field, SearchBox, Segmented, Sheet } from '@/components/kit';
import { ClientPicker } from '@/components/pickers/client-picker';
import { RecordPicker } from '@/components/pickers/record-picker';

export function FilterSheet({ view, onClose }: { view: BoardView; onClose(): void }): ReactNode {
  const { t } = useTranslation(['board', 'common']);
  const { filters, change } = view;
  const all = t('common:words.all');
  return (
    <Sheet
      title={t('common:actions.filters')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="neutral"
            label={t('filters.clear')}
            disabled={view.filterCount === 0}
            onPress={view.clearFilters}
          />
          <Button label={t('common:actions.done')} onPress={onClose} />
        </>
      }
    >
      <SearchBox label={t('filters.name')} value={view.search} onChange={view.setSearch} />
      <Field label={t('filters.skill')}>
        <RecordPicker
          clearable
          endpoint="listSkills"
          toOption={({ id, name }) => ({ value: id, label: name })}
          label={t('filters.skill')}
          placeholder={t('filters.allSkills')}
          value={filters.skillId}
          onChange={(skillId) => change({ skillId: skillId?.toString() })}
        />
      </Field>
      <Field label={t('filters.client')}>
        <ClientPicker
          clearable
          label={t('filters.client')}
          placeholder={all}
          value={filters.clientId}
          onChange={(clientId) => change({ clientId: clientId ?? undefined })}
        />
      </Field>
      <Field label={t('filters.employment')}>
        <Segmented
          label={t('filters.employment')}
          options={[
            { value: undefined, label: all },
            ...EMPLOYMENTS.map((value) => ({ value, label: t(`common:employments.${value}`) })),
          ]}
          value={filters.employment}
          onChange={(employment) => change({ employment })}
        />
      </Field>
    </Sheet>
  );
}
