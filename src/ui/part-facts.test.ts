import { partFacts } from './part-facts';

test.each([
  { language: 'en', text: 'Lahore · 29 Rajab', shown: 'Lahore · 29 Rajab' },
  { language: 'ar', text: 'Lahore · ٢٩ رجب', shown: 'Lahore، ٢٩ رجب' },
  { language: 'ur', text: 'Lahore · 29 رجب', shown: 'Lahore\u200f · 29 رجب' },
])('in $language a day’s number stays apart from the place before it', ({ language, text, shown }) => {
  expect(partFacts(text, language)).toBe(shown);
});
