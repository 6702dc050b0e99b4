import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { createId } from '../../domain/ids';
import type { ImportKind } from '../../domain/importing/importFields';
import { MAX_FILE_SIZE } from '../../domain/importing/sheet';
import { readImportFile, type ImportSource } from '../../services/dataTransfer/readImportFile';

export interface PickedSource extends ImportSource {
  /** Differs each time a file is picked, even the same one. */
  id: string;
  fileName: string;
}

interface ImportSourceState {
  source: PickedSource | null;
  setSource: (source: PickedSource | null) => void;
  pickFile: () => void;
  isReading: boolean;
  /** Why the last file was refused. */
  error: Error | null;
}

export function useImportSource(kind: ImportKind): ImportSourceState {
  const { documentPicker, files } = usePlatform();
  const [source, setSource] = useState<PickedSource | null>(null);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const file = await documentPicker.pickFile({ maximumSize: MAX_FILE_SIZE });
      if (!file) return;
      const bytes = await files.readBytes(file.path);
      await files.remove(file.path);
      setSource({ ...(await readImportFile(bytes, kind)), id: createId(), fileName: file.name });
    },
  });
  return { source, setSource, pickFile: () => mutate(), isReading: isPending, error };
}
