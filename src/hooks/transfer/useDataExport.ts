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

  /** Gives whether she let it finish. */
  async function saveFrom(
    after: ExportCursor | null,
    part: number,
  ): Promise<boolean> {
    const {base64, count, next} = await fetchFile(after);
    if (count === 0) return true;
    const name = (after ?? next) ? `${title} ${part}` : title;
    const fileName = `${plainWords(name).join('-')}.xlsx`;
    const file = {fileName, mimeType: WORKBOOK, base64};
    if ((await device().files.save(file)) === 'cancelled') return false;
    setCounts(saved => [...saved, count]);
    return !next || saveFrom(next, part + 1);
  }

  const {
    mutate,
    status,
    error,
    data: isWhole,
  } = useMutation({
    onMutate: () => setCounts([]),
    mutationFn: () => saveFrom(null, 1),
  });
  return {
    save: mutate,
    status,
    error,
    isCancelled: isWhole === false,
    files: counts.length,
    rows: sum(counts),
  };
}
