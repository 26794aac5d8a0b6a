import type { share as native } from './share';

export const share: typeof native = {
  isAvailable: 'share' in navigator,
  text: (text) =>
    navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    }),
};
