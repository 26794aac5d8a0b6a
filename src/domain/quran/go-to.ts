import { toWesternDigits } from '../digits';
import { toAyahId, type AyahId } from './ayah';
import { toPageNumber, type PageNumber } from './page-number';
import { surah, toSurahNumber, type Surah } from './surah';

export type GoTo =
  | Readonly<{ kind: 'page'; page: PageNumber }>
  | Readonly<{ kind: 'ayah'; ayah: AyahId }>
  | Readonly<{ kind: 'no-such-ayah'; surah: Surah }>
  | Readonly<{ kind: 'no-such-page' | 'no-such-surah' | 'not-understood' }>;

export function goToAyah(surahValue: number, ayahValue: number): GoTo {
  const number = toSurahNumber(surahValue);
  if (!number) return { kind: 'no-such-surah' };
  const ayah = toAyahId(number, ayahValue);
  return ayah ? { kind: 'ayah', ayah } : { kind: 'no-such-ayah', surah: surah(number) };
}

export function goToPage(value: number): GoTo {
  const page = toPageNumber(value);
  return page ? { kind: 'page', page } : { kind: 'no-such-page' };
}

/** A page such as `250`, or an ayah such as `2:255` with any separator that a keypad offers. */
export function parseGoTo(text: string): GoTo {
  const match = /^(\d+)(?:\s*[\s:：.,;/\-،؛٫۔]\s*(\d+))?$/.exec(toWesternDigits(text).trim());
  if (!match) return { kind: 'not-understood' };
  return match[2] ? goToAyah(Number(match[1]), Number(match[2])) : goToPage(Number(match[1]));
}
