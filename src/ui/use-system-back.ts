/** Gives the system's Back to a dialog. On a phone, `Modal` does that by itself. */
export function useSystemBack(_onBack: () => void): void {}
