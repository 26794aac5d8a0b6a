import { ayahKey } from '../quran/ayah';
import { placesFor } from './places';

const described = (query) =>
  placesFor(query).map((place) =>
    place.kind === 'ayah'
      ? ayahKey(place.ayah)
      : `${place.kind} ${place.page ?? place.juz ?? place.surah?.number ?? ''}`.trim(),
  );

test.each([
  ...['2:255', '٢:٢٥٥', '2 255', '2:255-257', 'Q2:255', 'Quran 2:255', 'QS. Al-Baqarah: 255', 'Al-Baqarah 2:255'],
  ...['baqarah 255', 'سورة البقرة آية ٢٥٥', 'ayah 255 of surah 2'],
  ...['ayat al-kursi', 'ayatulkursi', 'Ayetel Kürsi', 'آية الكرسي', 'آیت الکرسی'],
])('%s is the Throne Verse', (query) => expect(described(query)).toEqual(['2:255']));

test.each([
  ['juz 30', ['juz 30']],
  ['Juz Amma', ['juz 30']],
  ['پارہ ۳۰', ['juz 30']],
  ['page 50', ['page 50']],
  ['صفحة ٥٠', ['page 50']],
  ['halaman 50', ['page 50']],
  ['hizb 60', ['87:1']],
  ['yaseen', ['surah 36']],
  ['yaseen sharif', ['surah 36']],
  ['یٰسین', ['surah 36']],
  ['طٰہٰ', ['surah 20']],
  ['یٰسین شریف', ['surah 36']],
  ['7', ['page 7', 'surah 7', 'juz 7']],
  ['300', ['page 300']],
  ['baqarah 300', ['no-such-ayah 2']],
  ['115:1', ['no-such-surah']],
  ['page 700', ['no-such-page']],
  ['juz 31', ['no-such-juz']],
])('%s is %j', (query, places) => expect(described(query)).toEqual(places));

test.each(['mercy', 'man', 'sun', 'الله', 'surah', 'qul huwallahu ahad', '', '(.*)'])('"%s" is no place', (query) => {
  expect(described(query)).toEqual([]);
});
