/** The zeros of the Arabic, Persian and Urdu, Devanagari, Bengali and full-width digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const OTHER_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/g;

/** Direction marks and zero-width characters, which come along unseen with text pasted from Arabic pages. */
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Typed or pasted text with Western digits and no invisible characters. */
export function toWesternDigits(text: string): string {
  return text.replace(INVISIBLE, '').replace(OTHER_DIGIT, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
  });
}

export function toArabicDigits(value: number | string): string {
  return String(value).replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));
}

/** A whole number of zero or more, in any of the digits above. */
export function parseWholeNumber(text: string): number | undefined {
  const digits = toWesternDigits(text).trim();
  return /^\d{1,15}$/.test(digits) ? Number(digits) : undefined;
}
