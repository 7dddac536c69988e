import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {ImportPreview} from '../../domain/operations/transfer';
import {isRefusal, refuse} from '../../domain/refusal';
import {rowsOf} from '../../domain/transfer/rows';
import {MAX_FILE_BYTES, type Table} from '../../domain/transfer/table';
import {device} from '../../services';
import {transferApi} from '../../services/api/transferApi';

type Source = {fileName: string; base64: string};

export type ImportFile = ImportPreview & {source: Source};

async function pickFile() {
  try {
    return await device().files.pick(MAX_FILE_BYTES);
  } catch (error) {
    if (isRefusal(error, 'file_too_large')) refuse('import_too_large');
    throw error;
  }
}

/** The file that she has chosen, and the way in which it is being read. */
export function useImportFile() {
  const [file, setFile] = useState<ImportFile | null>(null);
  const [error, setError] = useState<unknown>(null);
  const {mutate: read, isPending} = useMutation({
    mutationFn: ({source, sheet}: {source: Source; sheet?: number}) =>
      transferApi.preview({...source, sheet}),
    onMutate: () => setError(null),
    onSuccess: (preview, {source}) => setFile({...preview, source}),
    onError: failure => setError(failure),
  });

  async function choose() {
    const picked = await pickFile();
    if (!picked) return;
    const {fileName, base64} = picked;
    setFile(null);
    read({source: {fileName, base64}});
  }

  return {
    file,
    error,
    isReading: isPending,
    choose: () => void choose().catch(setError),
    forget: () => setFile(null),
    readSheet: (sheet: number) => file && read({source: file.source, sheet}),
    readAs: (table: Table) =>
      setFile(file && {...file, table, rows: rowsOf(table)}),
  };
}

export type FileReading = ReturnType<typeof useImportFile>;
