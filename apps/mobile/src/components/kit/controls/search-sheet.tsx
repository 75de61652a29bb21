import type { ApiRequest } from '@roundbook/contract';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { QueryView } from '../feedback/query-view';
import { Skeleton } from '../feedback/skeleton';
import { Sheet } from '../overlays/sheet';
import { Button } from './button';
import type { Option } from './option';
import { SearchBox } from './search-box';
import { CheckMark } from './toggles';
import { Touchable } from './touchable';
import { usePagedQuery, type PagedEndpoint, type PagedItem } from '@/api';
import { useDebounced } from '@/hooks';
import { colors } from '@/theme';

export interface OptionSource<Name extends PagedEndpoint> {
  endpoint: Name;
  request(search: string): ApiRequest<Name>;
  toOption(item: PagedItem<Name>): Option;
}

export type Picked<Name extends PagedEndpoint> = Option & { item?: PagedItem<Name> };

interface SearchSheetProps<Name extends PagedEndpoint> {
  label: string;
  source: OptionSource<Name>;
  selected: readonly Option[];
  onChange(selected: Picked<Name>[]): void;
  multiple?: boolean;
  create?: { label: string; onPress(search: string): void };
  onClose(): void;
}

interface OptionRowProps {
  option: Option;
  chosen: boolean;
  multiple?: boolean;
  onPress(): void;
}

function OptionRow({ option, chosen, multiple, onPress }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      onPress={onPress}
      className={clsx(
        'min-h-[48px] flex-row items-center gap-3 rounded-input px-3 py-2 hover:bg-muted active:bg-muted',
        chosen && 'bg-primary-faint',
      )}
    >
      {multiple && <CheckMark value={chosen} />}
      <View className="flex-1">
        <Text className="font-medium text-ink">{option.label}</Text>
        {option.detail ? <Text variant="secondary">{option.detail}</Text> : null}
      </View>
      {chosen && !multiple && <Icon name="check" color={colors.primary.DEFAULT} />}
    </Touchable>
  );
}

export function SearchSheet<Name extends PagedEndpoint>({
  label,
  source,
  selected,
  onChange,
  multiple,
  create,
  onClose,
}: SearchSheetProps<Name>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed);
  const query = usePagedQuery(source.endpoint, source.request(search));
  const options = query.data?.map((item) => ({ ...source.toOption(item), item })) ?? [];
  const isChosen = ({ value }: Option): boolean => selected.some((option) => option.value === value);

  function choose(option: Picked<Name>): void {
    if (multiple)
      return onChange(
        isChosen(option) ? selected.filter(({ value }) => value !== option.value) : [...selected, option],
      );
    onChange([option]);
    onClose();
  }

  function chooseFirstMatch(): void {
    if (options[0] && typed === search && !query.isPlaceholderData) choose(options[0]);
  }

  function startCreating(): void {
    onClose();
    create?.onPress(typed.trim());
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      tall
      pinned={
        <SearchBox
          label={t('actions.search')}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={chooseFirstMatch}
        />
      }
      footer={
        (create || multiple) && (
          <>
            {create && <Button variant="secondary" icon="add" label={create.label} onPress={startCreating} />}
            {multiple && <Button label={t('actions.done')} onPress={onClose} />}
          </>
        )
      }
    >
      <QueryView query={query} loading={<Skeleton className="h-12" />}>
        {() => (
          <View role={multiple ? 'group' : 'radiogroup'} className="gap-0.5">
            {options.map((option) => (
              <OptionRow
                key={option.value}
                option={option}
                chosen={isChosen(option)}
                multiple={multiple}
                onPress={() => choose(option)}
              />
            ))}
          </View>
        )}
      </QueryView>
      {query.data?.length === 0 && (
        <Text className="text-center">{t(search ? 'form.noMatches' : 'form.noOptions')}</Text>
      )}
      {query.hasMore && (
        <Button
          variant="link"
          label={t('actions.showMore')}
          busy={query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
    </Sheet>
  );
}
