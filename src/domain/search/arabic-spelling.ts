import { arabicWords, unseatHamza } from './arabic-letters';

/** Nouns that the Quran ends now with ة and now with ت. The index holds them all with ة. */
export const OPEN_TA_NOUNS = 'رحم|نعم|امرا|سن|لعن|معصي|كلم|بقي|قر|فطر|شجر|جن|ابن';

/** From other spellings in use to that of the index. They apply to plain letters. */
const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  // An alif that is spoken but by custom not written.
  [/(ه)ا(ذ|ؤلاء|كذا)|(ذ)ا(لك)|(ل)ا(كن|ئك)|(رحم)ا(ن)/g, '$1$2$3$4$5$6$7$8'],
  [/(^| )([وفبت]?(?:ال|لل|الل))اه/g, '$1$2ه'],
  // An alif that older spelling leaves out, or writes as waw.
  [/(سم)(وا?ت)/g, 'سماوات'],
  [/(اسح)(ق)|(اسم)(عيل)|(ابر)(هيم)|(سليم|لقم)(ن)/g, '$1$3$5$7ا$2$4$6$8'],
  [/(^| )(و?ه)(رون)(?= |$)/g, '$1$2ا$3'],
  [/(صل|زك|حي|مشك|تور)(?:وا?ه|[وا]ت)(?= |$)/g, '$1اه'],
  [/ربوا/g, 'ربا'],
  [/داؤ?و?د/g, 'داوود'],
  [/ءا/g, 'ا'],

  [new RegExp(`(^| )([وفبل]{0,2}(?:ال)?(?:${OPEN_TA_NOUNS}))ت(?= |$)`, 'g'), '$1$2ه'],
  // Particles that are typed apart from their word, or joined to it.
  [/(^| )([وف]) /g, '$1$2'],
  [/(^| )(و?يا) ?ا?(يت?ها)/g, '$1$2 ا$3'],
];

/** Schools differ on the seat of a hamza before waw: مسؤول, مسئول, رءوف. */
const HAMZA_BEFORE_WAW = /[ؤئء]و/g;

/** What to look for in the ordinary text: first the words as typed, then the other spellings of them. */
export function spellingsOf(query: string): string[] {
  // These two would match other words once their hamza is off its seat.
  const typed = arabicWords(query)
    .replace(/(^| )([وفبل]?(?:ال)?)شي?ئ(?= |$)/g, '$1$2شيء')
    .replace(/(^| )([وفبل]?(?:ال)?)مئ(?=ه|تين)/g, '$1$2مائ');
  const respelt = RESPELLINGS.reduce((text, [pattern, standard]) => text.replace(pattern, standard), typed);
  const reseated =
    respelt.search(HAMZA_BEFORE_WAW) < 0
      ? []
      : ['ؤو', 'ئو', 'ءو'].map((seat) => respelt.replace(HAMZA_BEFORE_WAW, seat));
  return [...new Set([typed, respelt, ...reseated].map(unseatHamza))];
}

/** Without what writers most often add or leave out: alif, hamza, and the second of two lams or waws. */
export const withoutAlifs = (folded: string): string => folded.replace(/[اء]|ل(?=ل)|و(?=و)/g, '');

/** The consonants alone, with those that sound alike outside Arabia, or in its dialects, made one. */
export function consonantsOf(folded: string): string {
  return folded
    .replace(/[اءوي]|ل(?=ل)/g, '')
    .replace(/[ذضظ]/g, 'ز')
    .replace(/[ثص]/g, 'س')
    .replace(/[تطح]/g, 'ه');
}
