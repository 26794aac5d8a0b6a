import { SURAHS } from '../quran/surah';
import { filterJuz, filterSurahs } from './index-filter';

const offered = (query) => filterSurahs(query).map(({ number }) => number);

describe.each([
  { kind: 'English', names: { Yaseen: 36, 'Ya-Sin': 36, yasin: 36, annas: 114, 'al nas': 114, Noor: 24, Feel: 105 } },
  { kind: 'South Asian', names: { "Mu'min": 40, Dahr: 76, Lahab: 111, 'Ha Meem Sajdah': 41, 'Bani Israil': 17 } },
  { kind: 'Urdu in Latin letters', names: { 'Surah-e-Rehman': 55, Kausar: 108, 'Aal e Imran': 3, Qiyamat: 75 } },
  { kind: 'Indonesian', names: { 'Al Baqoroh': 2, "Asy-Syu'ara": 26, 'Adz-Dzariyat': 51, 'Al Kahfi': 18, Thoha: 20 } },
  { kind: 'Turkish', names: { Kevser: 108, Vâkıa: 56, Fetih: 48, 'İhlâs suresi': 112, Şûrâ: 42, Kureyş: 106 } },
  { kind: 'Arabic', names: { يس: 36, ياسين: 36, 'سورة البقره': 2, 'ال عمران': 3, النبأ: 78, براءة: 9 } },
  { kind: 'Urdu', names: { 'سورہ بقرہ': 2, یٰسین: 36, کہف: 18, 'بنی اسرائیل': 17, مومن: 40 } },
  { kind: 'opening words as', names: { 'qul hu': 112, 'قل هو': 112, 'تبارک الذی': 67, 'alam tara': 105 } },
  { kind: 'numbered', names: { '٣٦': 36, '۳۶': 36, ' surah 36 ': 36 } },
  { kind: 'mistyped', names: { baqra: 2, baqaarh: 2 } },
])('$kind names', ({ names }) => {
  test.each(Object.entries(names))('%s offers surah %i first', (name, number) => expect(offered(name)[0]).toBe(number));
});

test('every surah comes first for its own names', () => {
  for (const { number, nameArabic, nameTranslit } of SURAHS) {
    expect([nameTranslit, offered(nameArabic)[0], offered(nameTranslit)[0]]).toEqual([nameTranslit, number, number]);
  }
});

test('"qul" offers the four that begin with it', () => expect(offered('qul')).toEqual([109, 112, 113, 114]));

test('a whole name offers no other surah', () => expect(offered('Yaseen')).toEqual([36]));

test.each(['0', '115', '.*', 'computer', 'x'.repeat(500)])('%.10s offers none', (query) =>
  expect(offered(query)).toEqual([]),
);

test.each(['', ' ', 'surah'])('"%s" offers all', (query) => expect(offered(query)).toHaveLength(114));

test.each([
  ['٣٠', 30],
  ['para 30', 30],
  ['amma', 30],
  ['Tabarak', 29],
  ['سیقول', 2],
])('%s offers juz %i first', (query, juz) => expect(filterJuz(query)[0]).toBe(juz));
