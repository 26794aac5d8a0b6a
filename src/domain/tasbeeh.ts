import {
  integer,
  maxLength,
  maxValue,
  minValue,
  nullable,
  number,
  object,
  picklist,
  pipe,
  string,
  type InferOutput,
} from 'valibot';
import { parseWholeNumber, toWesternDigits } from './digits';

export const MAX_TARGET = 9999;
const DEFAULT_TARGET = 33;
export const MAX_PHRASE_LENGTH = 200;

/** The phrases on offer. Each is the slug of an item of the collections, which holds its words. */
export const PHRASES = ['tasbih', 'tahmid', 'takbir', 'istighfar', 'tahlil', 'glory-and-praise', 'salawat'] as const;
export type Phrase = (typeof PHRASES)[number];

const SEQUENCE = [
  { phrase: 'tasbih', after: 0, length: 33 },
  { phrase: 'tahmid', after: 33, length: 33 },
  { phrase: 'takbir', after: 66, length: 34 },
] as const;
const SEQUENCE_LENGTH = 100;

export const counterSchema = object({
  id: string(),
  /** `sequence` is 33, 33 and 34 in turn, and ignores the target. `own` counts `ownPhrase`. */
  phrase: picklist([...PHRASES, 'sequence', 'own']),
  ownPhrase: pipe(string(), maxLength(MAX_PHRASE_LENGTH)),
  count: pipe(number(), integer(), minValue(0)),
  target: nullable(pipe(number(), integer(), minValue(1), maxValue(MAX_TARGET))),
  updatedAt: number(),
});
export type Counter = Readonly<InferOutput<typeof counterSchema>>;

export function newCounter(id: string): Counter {
  return { id, phrase: 'tasbih', ownPhrase: '', count: 0, target: DEFAULT_TARGET, updatedAt: 0 };
}

/** What the next tap counts, and how far that phrase has come. */
export type Stage = Readonly<{ phrase: Phrase | 'own'; count: number; target: number | null }>;

export function stageOf({ phrase, count, target }: Counter): Stage {
  if (phrase !== 'sequence') return { phrase, count, target };
  // A finished round stays in view, complete, until the next tap begins another.
  const place = count > 0 && count % SEQUENCE_LENGTH === 0 ? SEQUENCE_LENGTH : count % SEQUENCE_LENGTH;
  const part = SEQUENCE.find(({ after, length }) => place < after + length) ?? SEQUENCE[2];
  return { phrase: part.phrase, count: place - part.after, target: part.length };
}

/** Counting goes on past the target, so only the tap that lands on it reports it. The sequence has three targets. */
export function tap(counter: Counter): { count: number; reachedTarget: boolean } {
  const count = counter.count + 1;
  const reachedTarget =
    counter.phrase === 'sequence'
      ? SEQUENCE.some(({ after }) => count % SEQUENCE_LENGTH === after)
      : count === counter.target;
  return { count, reachedTarget };
}

/** A typed target. An empty field is no target (null); undefined means that the text is not a target. */
export function parseTarget(text: string): number | null | undefined {
  const typed = toWesternDigits(text).trim();
  if (typed === '') return null;
  // A target is whole and has four digits at most, so a mark before the last three can only group thousands.
  const target = parseWholeNumber(typed.replace(/^([1-9])[\s,.٬،](\d{3})$/, '$1$2'));
  return target !== undefined && target >= 1 && target <= MAX_TARGET ? target : undefined;
}
