import { atom } from 'jotai';
import { store } from './store';

export type Notice = Readonly<{
  message: string;
  action?: Readonly<{ label: string; run: () => void }>;
  /** A failure stays until it is dismissed. */
  isFailure?: boolean;
}>;

/** Also the time for which an undo is offered. */
export const NOTICE_MS = 5000;

export const noticeAtom = atom<Notice | undefined>(undefined);

/** How much of the screen's foot its bars take. */
export const footHeightAtom = atom(0);

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissNotice(): void {
  clearTimeout(timer);
  store.set(noticeAtom, undefined);
}

export function showNotice(notice: Notice): void {
  clearTimeout(timer);
  store.set(noticeAtom, notice);
  if (!notice.isFailure) timer = setTimeout(dismissNotice, NOTICE_MS);
}
