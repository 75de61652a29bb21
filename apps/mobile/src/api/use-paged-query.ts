import type { AnyRequest, ApiReply, ApiRequest, EndpointName, Page } from '@roundbook/contract';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { use, useMemo } from 'react';
import { useApi } from './api-context';
import { callEndpoint } from './call-endpoint';
import { InView } from './in-view';

export type PagedEndpoint = {
  [Name in EndpointName]: ApiReply<Name> extends Page<unknown> ? Name : never;
}[EndpointName];
export type PagedItem<Name extends PagedEndpoint> = ApiReply<Name> extends Page<infer Item> ? Item : never;

export interface PagedQuery<Item, FirstPage = unknown> {
  /** Every item loaded so far. */
  data: Item[] | undefined;
  /** For whatever an endpoint sends beside its items, such as a total. */
  firstPage: FirstPage | undefined;
  error: Error | null;
  /** The items still belong to the previous request. */
  isPlaceholderData: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  /** Fetches the remaining pages and resolves to every item. Rejects if a page fails. */
  loadAll(): Promise<Item[]>;
  refetch(): Promise<unknown>;
}

/** A list that loads page by page. While a new search loads, the previous one stays on screen. */
export function usePagedQuery<Name extends PagedEndpoint>(
  name: Name,
  request: ApiRequest<Name>,
  options?: { enabled?: boolean },
): PagedQuery<PagedItem<Name>, ApiReply<Name>> {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [name, request, 'paged'],
    queryFn: async ({ pageParam: offset, signal }) => {
      const page = { ...request, query: { ...(request as AnyRequest).query, offset } };
      return (await callEndpoint(api, name, page, { signal })) as Page<PagedItem<Name>>;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
    enabled: use(InView) && options?.enabled,
  });
  const pages = query.data?.pages;

  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    firstPage: pages?.[0] as ApiReply<Name> | undefined,
    error: query.error,
    isPlaceholderData: query.isPlaceholderData,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    async loadAll() {
      let result = query;
      while (result.hasNextPage)
        result = await query.fetchNextPage({ cancelRefetch: false, throwOnError: true });
      return result.data?.pages.flatMap((page) => page.items) ?? [];
    },
    refetch: query.refetch,
  };
}
