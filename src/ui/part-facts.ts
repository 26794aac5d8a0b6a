/** Fits the dot that parts two facts, as in “Lahore · 29 Rajab”, to the language. */
export function partFacts(text: string, language: string): string {
  // Beside Arabic digits it would be read as a zero.
  if (language === 'ar') return text.replaceAll(' · ', '، ');
  // Without a right-to-left mark, a number would join a Latin name before it and change places with it.
  if (language === 'ur') return text.replaceAll(' · ', '\u200f · ');
  return text;
}
