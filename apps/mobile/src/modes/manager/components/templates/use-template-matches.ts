import type { ApiReply } from '@roundbook/contract';
import type { TemplateScope } from '@roundbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/api';

export function useTemplateMatches(scope: TemplateScope): UseQueryResult<ApiReply<'matchTemplates'>> {
  const chosen = Object.entries(scope).filter(([, id]) => id !== null);
  return useApiQuery('matchTemplates', { query: Object.fromEntries(chosen) });
}
