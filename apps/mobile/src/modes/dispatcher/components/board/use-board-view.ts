import { id, localDate, type BoardFilters } from '@roundbook/contract';
import { addDays, EMPLOYMENTS, startOfWeek, type LocalDate } from '@roundbook/domain';
import { useState } from 'react';
import { useToday } from '@/hooks';
import { useAppNavigation, useParams } from '@/navigation';

type Span = 'day' | 'week';

export interface BoardView {
  date: LocalDate;
  span: Span;
  from: LocalDate;
  to: LocalDate;
  filters: BoardFilters;
  search: string;
  filterCount: number;
  change(changes: BoardFilters & { date?: LocalDate; view?: Span }): void;
  setSearch(search: string): void;
  clearFilters(): void;
}

/** What the board shows, kept in the address. Anything unreadable there falls back to today, unfiltered. */
export function useBoardView(): BoardView {
  const params = useParams<'Board'>();
  const navigation = useAppNavigation<'Board'>();
  const today = useToday();
  const [search, setSearch] = useState('');
  const date = localDate.safeParse(params?.date).data ?? today;
  const span = params?.view === 'week' ? 'week' : 'day';
  const from = span === 'week' ? startOfWeek(date) : date;
  const filters = {
    skillId: id.safeParse(params?.skillId).data,
    clientId: id.safeParse(params?.clientId).data,
    employment: EMPLOYMENTS.find((employment) => employment === params?.employment),
  };
  return {
    date,
    span,
    from,
    to: span === 'week' ? addDays(from, 6) : from,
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
