import { useState } from 'react';
import { pickFile } from '@/device/pick-file';
import { importFound, previewFile, type Preview } from '@/services/backup/import-file';
import type { Topic } from '@/services/backup/part';
import type { Problem } from './wording';

export type ImportStep =
  | Readonly<{ at: 'start'; problem?: Problem }>
  | Readonly<{ at: 'reading' }>
  | Readonly<{ at: 'preview' | 'importing' | 'done'; preview: Preview }>;

type Import = Readonly<{
  step: ImportStep;
  pick: () => Promise<void>;
  confirm: (preview: Preview, replacing: ReadonlySet<Topic>) => Promise<void>;
  close: () => void;
}>;

export function useImport(): Import {
  const [step, setStep] = useState<ImportStep>({ at: 'start' });

  async function pick(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      setStep({ at: 'reading' });
      const preview = await previewFile(file);
      setStep(typeof preview === 'string' ? { at: 'start', problem: preview } : { at: 'preview', preview });
    } catch (error) {
      console.warn('A file could not be read.', error);
      setStep({ at: 'start', problem: 'unreadable' });
    }
  }

  async function confirm(preview: Preview, replacing: ReadonlySet<Topic>): Promise<void> {
    setStep({ at: 'importing', preview });
    setStep({ at: (await importFound(preview.found, replacing)) ? 'done' : 'preview', preview });
  }

  return { step, pick, confirm, close: () => setStep({ at: 'start' }) };
}
