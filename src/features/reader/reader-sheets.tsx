import type { ReactNode } from 'react';
import type { WordRef } from '@/domain/mushaf/layout';
import type { AyahId } from '@/domain/quran/ayah';
import type { PageNumber } from '@/domain/quran/page-number';
import { AyahMenu } from './ayah-menu';
import { GoToSheet } from './go-to-sheet';
import { OptionsSheet } from './options-sheet';
import type { MenuTarget } from './reading-aids';
import { TajweedSheet } from './tajweed-sheet';
import type { HideAndReveal } from './use-hide-and-reveal';
import type { Reader } from './use-reader';

export type OpenSheet =
  | Readonly<{ kind: 'go-to'; expected?: PageNumber }>
  | Readonly<{ kind: 'options' }>
  | Readonly<{ kind: 'menu'; target: MenuTarget }>
  | Readonly<{ kind: 'tajweed'; word: WordRef }>;

type Props = Readonly<{
  sheet: OpenSheet;
  reader: Reader;
  hide: HideAndReveal;
  onZoom: (factor: number) => void;
  onOpen: (sheet?: OpenSheet) => void;
}>;

export function ReaderSheets({ sheet, reader, hide, onZoom, onOpen }: Props): ReactNode {
  const close = (): void => onOpen(undefined);
  function showTranslation(ayah: AyahId): void {
    reader.moveTo(ayah);
    reader.setView('translation');
  }
  switch (sheet.kind) {
    case 'go-to':
      return (
        <GoToSheet onGo={reader.jumpTo} onExpect={(expected) => onOpen({ kind: 'go-to', expected })} onClose={close} />
      );
    case 'tajweed':
      return <TajweedSheet word={sheet.word} onClose={close} />;
    case 'menu':
      return (
        <AyahMenu
          target={sheet.target}
          isTranslated={reader.view === 'translation'}
          onShowTranslation={showTranslation}
          onPlay={reader.playFrom}
          onClose={close}
        />
      );
    case 'options':
      return (
        <OptionsSheet
          view={reader.view}
          inView={reader.onSheet}
          hide={hide}
          onView={reader.setView}
          onZoom={onZoom}
          onMenu={(target) => onOpen({ kind: 'menu', target })}
          onClose={close}
        />
      );
  }
}
