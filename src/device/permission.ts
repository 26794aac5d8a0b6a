/** `askable` means that the system would show its question. */
export type Permission = 'granted' | 'askable' | 'denied';

export function toPermission({
  granted,
  canAskAgain,
}: Readonly<{ granted: boolean; canAskAgain: boolean }>): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}
