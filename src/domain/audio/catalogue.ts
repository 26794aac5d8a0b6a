import { array, integer, maxValue, minValue, number, object, picklist, pipe, regex, string } from 'valibot';
import type { InferOutput } from 'valibot';
import { RECITATION_STYLES } from './reciters';

export const threeDigits = (value: number): string => String(value).padStart(3, '0');

// Paths inside the audio library, which the backend serves as /audio/.
export const CATALOGUE_PATH = 'catalogue.json';
export const RABBANA_FOLDER = 'rabbana';
export const timingsPath = (reciterId: string): string => `${reciterId}/timings.json`;
export const surahPath = (reciterId: string, surahId: number): string => `${reciterId}/${threeDigits(surahId)}.mp3`;

const recordingSchema = object({
  surahId: pipe(number(), integer(), minValue(1), maxValue(114)),
  sizeBytes: pipe(number(), integer(), minValue(1)),
  /** The one digest that phones compute natively. It is there to catch damage; HTTPS guards against forgery. */
  md5: pipe(string(), regex(/^[0-9a-f]{32}$/)),
  durationMs: pipe(number(), minValue(1)),
});

const listedReciterSchema = object({
  /** It names files on the device, so it can hold nothing that a path would read. */
  id: pipe(string(), regex(/^[a-z0-9_-]{1,64}$/)),
  name: string(),
  nameArabic: string(),
  style: picklist(RECITATION_STYLES),
  surahs: array(recordingSchema),
});

export const catalogueSchema = object({ reciters: array(listedReciterSchema) });

/** One surah by one reciter, as the backend has it. */
export type Recording = InferOutput<typeof recordingSchema>;
export type ListedReciter = InferOutput<typeof listedReciterSchema>;
export type Catalogue = InferOutput<typeof catalogueSchema>;

export function findRecording(reciter: ListedReciter | undefined, surahId: number): Recording | undefined {
  return reciter?.surahs.find((recording) => recording.surahId === surahId);
}

export type RabbanaIndex = Readonly<{
  reciterId: string;
  /** In the order of the Rabbanas. */
  clips: readonly Readonly<{ file: string; isWholeAyah: boolean }>[];
}>;
