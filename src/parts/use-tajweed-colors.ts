export const useTajweedColors = (_: number): undefined => undefined;
