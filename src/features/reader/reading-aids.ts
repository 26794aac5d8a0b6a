import type { PlacedWord, WordRef } from '@/domain/mushaf/layout';
import type { AyahId } from '@/domain/quran/ayah';
import type { Marking } from '@/parts/bands';

/** An ayah whose menu is open, and the word that was pressed to open it. */
export type MenuTarget = Readonly<{ ayah: AyahId; word?: number }>;

/** What all three views lay over the text, and how they report presses on it. */
export type ReadingAids = Readonly<{
  markings: readonly Marking[];
  isHidden?: (word: PlacedWord) => boolean;
  /** Returns whether the tap meant something for that word. Absent while taps on words mean nothing. */
  tapWord?: (word: WordRef) => boolean;
  openMenu: (target: MenuTarget) => void;
}>;
