export type JuzName = Readonly<{ translit: string; surah: number; ayah: number; words: number }>;

/**
 * The opening words by which each juz is known. A few stand an ayah or more from the juz's start in this print,
 * since the names come from the South Asian division.
 */
export const JUZ_NAMES: readonly JuzName[] = (
  [
    ['Alif Lam Mim', 2, 1, 1],
    ['Sayaqul', 2, 142, 1],
    ['Tilkar-Rusul', 2, 253, 2],
    ['Lan Tanalu', 3, 92, 2],
    ['Wal-Muhsanat', 4, 24, 1],
    ['La Yuhibbullah', 4, 148, 3],
    ['Wa Idha Sami‘u', 5, 83, 2],
    ['Wa Law Annana', 6, 111, 2],
    ['Qalal-Mala', 7, 88, 2],
    ['Wa‘lamu', 8, 41, 1],
    ['Ya‘tadhirun', 9, 94, 1],
    ['Wa Ma Min Dabbah', 11, 6, 3],
    ['Wa Ma Ubarri’u', 12, 53, 2],
    ['Rubama', 15, 2, 1],
    ['Subhanalladhi', 17, 1, 2],
    ['Qala Alam', 18, 75, 2],
    ['Iqtaraba', 21, 1, 2],
    ['Qad Aflaha', 23, 1, 2],
    ['Wa Qalalladhina', 25, 21, 2],
    ['Amman Khalaqa', 27, 60, 2],
    ['Utlu Ma Uhiya', 29, 45, 3],
    ['Wa Man Yaqnut', 33, 31, 2],
    ['Wa Ma Liya', 36, 22, 2],
    ['Faman Azlamu', 39, 32, 2],
    ['Ilayhi Yuraddu', 41, 47, 2],
    ['Ha Mim', 46, 1, 1],
    ['Qala Fama Khatbukum', 51, 31, 3],
    ['Qad Sami‘allah', 58, 1, 3],
    ['Tabarakalladhi', 67, 1, 2],
    ['‘Amma', 78, 1, 2],
  ] as const
).map(([translit, surah, ayah, words]) => ({ translit, surah, ayah, words }));
