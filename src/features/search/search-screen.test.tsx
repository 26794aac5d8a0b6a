import { pass, renderApp, settle } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { store } from '@/services/store';
import { activeTranslationAtom } from '@/services/translations';
import { act } from 'react';

async function type(text) {
  fireEvent.changeText(screen.getByLabelText('Search the Quran'), text);
  // A translation is made ready for search in several steps.
  await settle();
  await pass(100);
}

test('a linked query is counted, and a hit opens the reader at its ayah', async () => {
  await renderApp(`/search?q=${encodeURIComponent('الحي القيوم')}`);
  expect(await screen.findByTestId('search-count')).toHaveTextContent('2');
  fireEvent.press(screen.getByTestId('search-hit-3-2'));
  await settle();
  expect(await screen.findByTestId('mushaf-page-50')).toBeTruthy();
});

test('words of the translation are marked', async () => {
  await renderApp('/search');
  await type('MOSQUITO');
  expect(screen.getByTestId('search-hit-2-26')).toBeTruthy();
  expect(screen.getByTestId('search-mark')).toHaveTextContent('mosquito');
});

test.each([
  ['baqarah 300', 'Al-Baqarah has ayahs 1 to 286.'],
  ['<b>.*</b>', 'Nothing found'],
  ['a'.repeat(501), 'That is too long. Search for 500 characters at most.'],
])('%.12s says what is wrong', async (query, message) => {
  await renderApp('/search');
  await type(query);
  expect(screen.getByText(message)).toBeTruthy();
});

test('a reference gives its ayah alone, and a word that names an ayah stays a word', async () => {
  await renderApp('/search');
  await type('Muhammad 2');
  expect(screen.getAllByTestId(/^search-hit-/).map(({ props }) => props.testID)).toEqual(['search-hit-47-2']);
  expect(screen.getByTestId('search-count')).toHaveTextContent('1');
  await type('الدين');
  expect(screen.queryByTestId('search-hit-2-282')).toBeNull();
});

test('with the Urdu translation, a word of both texts can be searched in either', async () => {
  await renderApp('/search');
  await act(async () => store.set(activeTranslationAtom, 'ur'));
  await type('قبور');
  expect(screen.getByTestId('search-count')).toHaveTextContent('5');
  await type('زقوم');
  expect(screen.getByRole('radio', { name: 'Arabic (3)', checked: true })).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: /^Translation/ }));
  await settle();
  expect(screen.getAllByTestId('search-mark')[0]).toHaveTextContent(/زَ?قّ?ُ?وم/);
});
