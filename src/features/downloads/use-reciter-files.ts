import { useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useMemo } from 'react';
import { isDownloaded, isPending, type AudioFile } from '@/domain/audio/download';
import { audioFilesAtom } from '@/services/audio/audio-files';

const standing = (file: AudioFile): string =>
  [file.id, isDownloaded(file), isPending(file), file.mayUseMobileData].join();

function standAlike(one: readonly AudioFile[], other: readonly AudioFile[]): boolean {
  return (
    one.length === other.length &&
    one.every((file, at) => file === other[at] || standing(file) === standing(other[at]!))
  );
}

/** A reciter's downloads, for counting. Their progress, which moves a hundred times for each, renders nothing. */
export function useReciterFiles(reciterId: string): readonly AudioFile[] {
  const filesAtom = useMemo(
    () =>
      selectAtom(audioFilesAtom, (all) => [...all.values()].filter((file) => file.reciterId === reciterId), standAlike),
    [reciterId],
  );
  return useAtomValue(filesAtom);
}
