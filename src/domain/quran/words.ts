/** An ayah's words. The hizb sign ۞ stays with the word after it, and the sajdah sign ۩ with the word before. */
export const wordsOf = (text: string): string[] => text.split(/(?<!۞) (?!۩)/);
