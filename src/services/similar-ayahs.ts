export const useSimilarAyahs = (_: number): number[] => [];
