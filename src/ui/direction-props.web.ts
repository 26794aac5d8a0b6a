import type { directionProps as nativeProps, TEXT_ALIGN as nativeAlign } from './direction-props';

export const directionProps: typeof nativeProps = (dir, lang) => ({ props: { dir, lang }, style: {} });

export const TEXT_ALIGN = { start: 'start', center: 'center', end: 'end' } as unknown as typeof nativeAlign;
