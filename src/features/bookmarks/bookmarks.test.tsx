import { press, reinstallApp, settle } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const rows = () => screen.queryAllByTestId(/^bookmark-\d/);

afterEach(() => jest.restoreAllMocks());

test('Undo brings back two quick deletions but only the last of two slow ones, and a double tap deletes one', async () => {
  await reinstallApp('/bookmarks');
  const { toggleBookmark } = require('@/services/bookmarks');
  for (const ayah of [1, 2, 3]) await act(() => toggleBookmark({ kind: 'ayah', ayah }));
  await settle();
  const start = Date.now();
  const clock = jest.spyOn(Date, 'now');
  async function deleteAt(ms) {
    clock.mockReturnValue(start + ms);
    await press(/^Delete/);
  }

  await deleteAt(0);
  await deleteAt(200);
  expect(rows()).toHaveLength(1);
  await press('Undo');
  expect(rows()).toHaveLength(3);

  await deleteAt(2000);
  await deleteAt(4000);
  await press('Undo');
  expect(rows()).toHaveLength(2);

  for (const button of screen.getAllByRole('button', { name: /^Delete/ }))
    fireEvent.press(button, { nativeEvent: { pageX: 360, pageY: 100 } });
  await settle();
  expect(rows()).toHaveLength(1);
});

test('a bookmark switched off and straight on again keeps its note and tags, and one made later starts empty', async () => {
  await reinstallApp('/bookmarks');
  const { loadBookmarks, saveBookmark, toggleBookmark } = require('@/services/bookmarks');
  const place = { kind: 'ayah', ayah: 262 };
  const written = { note: 'Before sleep', tags: ['night'], createdAt: 5 };
  await act(() => saveBookmark({ ...place, ...written }));
  for (let presses = 0; presses < 2; presses++) await act(() => toggleBookmark(place));
  expect(await loadBookmarks()).toMatchObject([written]);

  await act(() => toggleBookmark(place));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await act(() => toggleBookmark(place));
  expect(await loadBookmarks()).toMatchObject([{ note: '', tags: [] }]);
});
