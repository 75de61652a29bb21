import { ApiError, type ImportPreview, type ImportResult } from '@roundbook/contract';
import type { ColumnMatch, DateOrder, ImportKind, LocalDate } from '@roundbook/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useApi, useApiMutation } from '@/api';
import { shareFile } from '@/device/share-file';

export interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportSource {
  kind: ImportKind;
  /** The client of the sites, or the contract of the interventions. */
  ownerId: string;
  file: ImportFile;
}

/** What the person has corrected or answered. The server works out the rest. */
interface ImportChoices {
  tab?: number;
  headerRow?: number;
  columns?: ColumnMatch;
  dateOrder?: DateOrder;
  serviceId?: string;
  from?: LocalDate;
  to?: LocalDate;
}

export interface ImportSession extends ImportSource {
  choices: ImportChoices;
  choose(change: ImportChoices): void;
  preview: UseQueryResult<ImportPreview>;
  /** That of the sheet's earlier version, or else the file's. */
  rolloutName: string;
  confirm(rollout?: { rolloutName: string; bookedAhead: boolean }): Promise<void>;
  result: ImportResult | undefined;
  downloadRefused(): Promise<void>;
}

export interface PreviewedImport {
  session: ImportSession;
  preview: ImportPreview;
}

/** One file's way to its import. Another file or owner needs the hook mounted afresh. */
export function useImport(source: ImportSource): ImportSession {
  const api = useApi();
  const [choices, setChoices] = useState<ImportChoices>({});
  const importSites = useApiMutation('importSites');
  const importInterventions = useApiMutation('importInterventions');

  const file = source.file.bytes;
  const isSites = source.kind === 'sites';
  const options = { ...choices, columns: choices.columns?.join() };
  const siteQuery = { ...options, clientId: source.ownerId };
  const workQuery = { ...options, contractId: source.ownerId };

  const preview = useQuery({
    queryKey: ['importPreview', useId(), choices],
    queryFn: ({ signal }) =>
      isSites
        ? api.previewSiteImport({ file, query: siteQuery }, { signal })
        : api.previewInterventionImport({ file, query: workQuery }, { signal }),
    placeholderData: keepPreviousData,
    // What is confirmed must be what was read, so it never changes by itself.
    staleTime: 'static',
    gcTime: 0,
  });
  const rolloutName = preview.data?.rolloutName ?? source.file.name.replace(/(.)\.\w+$/, '$1');

  async function confirm(rollout = { rolloutName, bookedAhead: true }): Promise<void> {
    const fingerprint = preview.data?.fingerprint;
    try {
      if (isSites) await importSites.mutateAsync({ file, query: { ...siteQuery, fingerprint } });
      else await importInterventions.mutateAsync({ file, query: { ...workQuery, ...rollout, fingerprint } });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'previewOutdated') await preview.refetch();
      throw error;
    }
  }

  return {
    ...source,
    choices,
    choose: (change) => setChoices({ ...choices, ...change }),
    preview,
    rolloutName,
    confirm,
    result: importSites.data ?? importInterventions.data,
    downloadRefused: async () =>
      shareFile(
        await (isSites
          ? api.downloadRefusedSites({ file, query: siteQuery })
          : api.downloadRefusedInterventions({ file, query: workQuery })),
      ),
  };
}

export function useTemplateDownload(kind: ImportKind): () => Promise<void> {
  const api = useApi();
  return async () => shareFile(await api.downloadImportTemplate({ params: { kind } }));
}
