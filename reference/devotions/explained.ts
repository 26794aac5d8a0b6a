/** Every difference from the keys, as "item: ours ≠ theirs", under its reason. */
export const EXPLAINED = {
  'A slip of a vowel in the key, against the grammar': [
    'completing-the-hundred: قَدِيرٌ ≠ قَدِيْرُ',
    'none-can-withhold: قَدِيرٌ ≠ قَدِيْرُ',
    'we-worship-none-but-him: قَدِيرٌ ≠ قَدِيْرُ',
    'contentment: رَبًّا ≠ رَبًَّا',
    'good-of-the-night: إِنِّي ≠ إِنَّي',
    'good-of-the-night: الْعَالَمِينَ ≠ الْعَالَمَيْنِ',
    'good-of-the-night: فِيهَا ≠ فيهِا',
    'good-of-the-night: هَذِهِ ≠ هَذَه',
    'good-of-the-night: وَشَرِّ ≠ وَشَرَّ',
    'salawat: نَبِيِّنَا ≠ نَبَيِّنَا',
    'name-91: الضَّارُّ ≠ الضَّارَّ',
  ],
  'The key has a space too many or too few': [
    'breaking-the-fast: شاء الله ≠ شاءالله',
    'entering-home: وبركاته ≠ وبركا ته',
    'in-worry: أعوذ بك ≠ أعوذبك',
    'in-worry: وأعوذ بك ≠ وأعوذبك',
    'worry-and-grief: أعوذ بك ≠ أعوذبك',
    'worry-and-grief: وأعوذ بك ≠ وأعوذبك',
    'name-85: ذو الجلال ≠ ذوالجلال',
  ],
  'The key misspells a letter': ['in-worry: غلبة ≠ غلبت', 'worry-and-grief: غلبة ≠ غلبت', 'name-67: الأحد ≠ الاحد'],
  'Grief is ḥazan; the key’s ḥazn is rough ground': ['in-worry: وَالْحَزَنِ ≠ وَالْحَزْنِ', 'worry-and-grief: وَالْحَزَنِ ≠ وَالْحَزْنِ'],
  'Two accepted spellings of one word': ['knower-of-the-unseen: السماوات ≠ السموات'],
  'Both readings are transmitted: shirkihi, his idolatry, is the better known; sharakihi is his snares': [
    'knower-of-the-unseen: وَشِرْكِهِ ≠ وَشَرَكِهِ',
  ],
  'We show the formula that opens a recitation': [
    'al-ikhlas: بسم الله الرحمن الرحيم ≠ ∅',
    'al-falaq: بسم الله الرحمن الرحيم ≠ ∅',
    'an-nas: بسم الله الرحمن الرحيم ≠ ∅',
    'al-ikhlas-after-prayer: بسم الله الرحمن الرحيم ≠ ∅',
    'al-falaq-after-prayer: بسم الله الرحمن الرحيم ≠ ∅',
    'an-nas-after-prayer: بسم الله الرحمن الرحيم ≠ ∅',
    'ayat-al-kursi-after-prayer: أعوذ بالله من الشيطان الرجيم ≠ ∅',
  ],
  'Ours is Abu Dawud’s wording. The key has Tirmidhi’s, but without the praise and takbir that both say three times': [
    'boarding-a-vehicle: الحمد لله الحمد لله الحمد لله الحمد لله الله أكبر ≠ بسم',
    'boarding-a-vehicle: اللَّهُ ≠ اللَّهِ',
    'boarding-a-vehicle: أكبر ≠ بسم',
    'boarding-a-vehicle: أكبر ≠ الحمد لله',
    'boarding-a-vehicle: ∅ ≠ قد',
  ],
};

/** Items with written Arabic that no key covers. */
export const NOT_IN_KEYS = [
  'after-prayer:help-to-remember',
  'dua:laylat-al-qadr',
  'dua:visiting-the-sick',
  'dua:thanking-someone',
];

export const KEY_ENTRIES_LEFT_OUT = {
  'morning-evening 1': 'A compiler’s opening words. The hadith that it cites is on the merit of the sitting.',
  'daily-duas 13': 'The short greeting, which the full one includes.',
  'daily-duas 38': 'It is Rabbana 27. The dua for parents here is 17:24.',
};
