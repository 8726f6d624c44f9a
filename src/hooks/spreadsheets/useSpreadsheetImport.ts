import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { UPLOAD_TIMEOUT_MS } from '@/constants/limits';
import type { Resource } from '@/constants/resources';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import type { IgnoredColumn, ImportProblem } from '@/http/generated/api.schemas';
import type { LocalAttachment } from '@/services/attachments';

import { useSpreadsheetPicker } from './useSpreadsheetPicker';

export interface ImportColumn {
  index: number;
  heading: string;
  sample: string;
  meaning: string | null;
  isRemembered: boolean;
}

/** The fields that the response of every import has. */
export interface ImportPreview {
  sheetName: string | null;
  sheetNames: string[];
  errorCount: number;
  noticeCount: number;
  problems: ImportProblem[];
  columns: ImportColumn[];
  ignoredColumns: IgnoredColumn[];
}

interface ImportForm {
  file: Blob;
  dryRun: boolean;
  columnMapping: string;
  overwrite?: boolean;
  sheetName?: string;
}

interface ImportSource {
  file: LocalAttachment;
  sheetName?: string;
  /** The column types that the user has changed, by column index. */
  columnMapping: Record<number, string>;
  /** The user's choice to replace what people entered. It lasts for one file and sheet. */
  overwrite?: boolean;
}

interface SpreadsheetImportOptions<Preview, Fields> {
  /** The generated function of the import route. */
  sendForm: (form: ImportForm & Fields, config: { timeout: number }) => Promise<Preview>;
  /** The route's own form fields. A change requests a new preview. */
  fields: Fields;
  invalidates: [Resource, ...Resource[]];
  onPublished: (result: Preview) => void;
}

export type SpreadsheetImport<Preview extends ImportPreview> = ReturnType<
  typeof useSpreadsheetImport<Preview, object>
>;

/** Picks a file, previews it again after each change of sheet or column, and publishes it. */
export function useSpreadsheetImport<Preview extends ImportPreview, Fields extends object>({
  sendForm,
  fields,
  invalidates,
  onPublished,
}: SpreadsheetImportOptions<Preview, Fields>) {
  const { files } = useServices();
  const [source, setSource] = useState<ImportSource>();
  const pickFile = useSpreadsheetPicker((file) => setSource({ file, columnMapping: {} }));

  async function sendSource(
    { file, sheetName, columnMapping, overwrite }: ImportSource,
    dryRun: boolean,
  ) {
    const form = {
      file: await files.createUploadPart(file),
      dryRun,
      sheetName,
      overwrite,
      columnMapping: JSON.stringify(columnMapping),
    };
    return sendForm({ ...form, ...fields }, { timeout: UPLOAD_TIMEOUT_MS });
  }

  const fileId = source?.file.id;
  const previewQuery = useQuery({
    queryKey: [invalidates[0], 'import', fileId, source, fields],
    queryFn: source ? () => sendSource(source, true) : skipToken,
    placeholderData: (preview, query) => (query?.queryKey[2] === fileId ? preview : undefined),
    // Each fetch uploads the file, so socket events and refocusing must not repeat it.
    staleTime: 'static',
    gcTime: 0,
  });
  const publication = useApiMutation({
    mutationFn: (publishedSource: ImportSource) => sendSource(publishedSource, false),
    invalidates,
    onSuccess: onPublished,
  });

  return {
    file: source?.file,
    previewQuery,
    isPublishing: publication.isPending,
    pickFile,
    overwrite: source?.overwrite ?? false,
    setOverwrite: (overwrite: boolean) => setSource(source && { ...source, overwrite }),
    selectSheet: (sheetName: string) =>
      setSource(source && { file: source.file, sheetName, columnMapping: {} }),
    setColumnType: (index: number, columnType: string) =>
      setSource(
        source && { ...source, columnMapping: { ...source.columnMapping, [index]: columnType } },
      ),
    publishFile: () =>
      source && publication.mutate(source, { onError: () => void previewQuery.refetch() }),
  };
}
