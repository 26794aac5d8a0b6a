import { act, fireEvent, screen } from '@testing-library/react-native';
import { reinstallApp, restartApp, settle } from '@test/render-app';
import { stored } from '@/device/quick-store';

const mirror = async () => {
  await act(require('./stored-value').mirrorStoredValues);
  await settle();
};

test('a setting survives a kill straight after it is made', async () => {
  await reinstallApp('/settings');
  fireEvent.press(screen.getByRole('radio', { name: 'Sepia' }));
  await restartApp('/settings');
  expect(screen.getByRole('radio', { name: 'Sepia' })).toBeChecked();
});

test('a setting comes back from the database when the quick store was cleared', async () => {
  await reinstallApp('/settings');
  fireEvent.press(screen.getByRole('radio', { name: 'Night' }));
  await mirror();
  stored.clear();
  await restartApp('/settings');
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  await mirror();
  expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
});

test('rows are added, replaced and removed in the SQLite file that expo-sqlite opened', async () => {
  await reinstallApp('/settings');
  const mistakes = require('./stored-table').storedTable(require('./tables/word-mistakes').wordMistakesTable);
  const row = (id, word) => ({ id, ayahId: 262, word, markedAt: 1_800_000_000_000 });
  await mistakes.put([row('a', 1), row("b'; --", 2), row('c', 3)]);
  await mistakes.put([row('a', 9)]);
  await mistakes.remove(['c']);
  const file = require('expo-sqlite').databases.get('quran-reader.db');
  expect(file.all('select id, word from word_mistakes order by id')).toEqual([
    { id: 'a', word: 9 },
    { id: "b'; --", word: 2 },
  ]);
  expect(await mistakes.all()).toEqual([row('a', 9), row("b'; --", 2)]);
});
