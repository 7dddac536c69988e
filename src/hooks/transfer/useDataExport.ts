import {useMutation} from '@tanstack/react-query';
import {sum} from 'es-toolkit';
import {useState} from 'react';
import type {
  ExportCursor,
  ExportedFile,
} from '../../domain/operations/transfer';
import {plainWords} from '../../domain/text';
import {device} from '../../services';

const WORKBOOK =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type FetchExport = (after: ExportCursor | null) => Promise<ExportedFile>;

/** Saves an export, as several numbered files if one cannot hold it. */
export function useDataExport(title: string, fetchFile: FetchExport) {
  const [counts, setCounts] = useState<number[]>([]);

  async function saveFrom(after: ExportCursor | null, part: number) {
    const {base64, count, next} = await fetchFile(after);
    if (count === 0) return;
    const name = (after ?? next) ? `${title} ${part}` : title;
    const fileName = `${plainWords(name).join('-')}.xlsx`;
    await device().files.save({fileName, mimeType: WORKBOOK, base64});
    setCounts(saved => [...saved, count]);
    if (next) await saveFrom(next, part + 1);
  }

  const {mutate, status, error} = useMutation({
    onMutate: () => setCounts([]),
    mutationFn: () => saveFrom(null, 1),
  });
  return {save: mutate, status, error, files: counts.length, rows: sum(counts)};
}
