import { id, localDate, type BoardFilters } from '@roundbook/contract';
import { addDays, EMPLOYMENTS, startOfWeek, type LocalDate } from '@roundbook/domain';
import { useState } from 'react';
import { useIsDesk, useToday } from '@/hooks';
import { useAppNavigation, useParams } from '@/navigation';

const LAYOUTS = ['day', 'team', 'week'] as const;
type Layout = (typeof LAYOUTS)[number];

export interface BoardView {
  date: LocalDate;
  layout: Layout;
  /** Those that this screen has room for. */
  layouts: Layout[];
  from: LocalDate;
  to: LocalDate;
  filters: BoardFilters;
  search: string;
  filterCount: number;
  change(changes: BoardFilters & { date?: LocalDate; view?: Layout }): void;
  setSearch(search: string): void;
  clearFilters(): void;
}

/** What the board shows, kept in the address. Anything unreadable there falls back to today, unfiltered. */
export function useBoardView(): BoardView {
  const params = useParams<'Board'>();
  const navigation = useAppNavigation<'Board'>();
  const today = useToday();
  const isDesk = useIsDesk();
  const [search, setSearch] = useState('');
  const date = localDate.safeParse(params?.date).data ?? today;
  const layouts = LAYOUTS.filter((name) => isDesk || name !== 'team');
  const layout = layouts.find((name) => name === params?.view) ?? 'day';
  const from = layout === 'week' ? startOfWeek(date) : date;
  const filters = {
    skillId: id.safeParse(params?.skillId).data,
    clientId: id.safeParse(params?.clientId).data,
    employment: EMPLOYMENTS.find((employment) => employment === params?.employment),
  };
  return {
    date,
    layout,
    layouts,
    from,
    to: layout === 'week' ? addDays(from, 6) : from,
    filters,
    search,
    filterCount: [...Object.values(filters), search].filter(Boolean).length,
    change: (changes) => navigation.setParams(changes),
    setSearch,
    clearFilters() {
      setSearch('');
      navigation.setParams({ skillId: undefined, clientId: undefined, employment: undefined });
    },
  };
}
