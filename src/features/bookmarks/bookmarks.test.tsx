import { press, reinstallApp, settle } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const rows = () => screen.queryAllByTestId(/^bookmark-\d/);

test('a double tap deletes one bookmark, and not the one that takes its place', async () => {
  await reinstallApp('/bookmarks');
  const { toggleBookmark } = require('@/services/bookmarks');
  for (const ayah of [1, 2, 3]) await act(() => toggleBookmark({ kind: 'ayah', ayah }));
  await settle();
  for (const button of screen.getAllByRole('button', { name: /^Delete/ }))
    fireEvent.press(button, { nativeEvent: { pageX: 360, pageY: 100 } });
  await settle();
  expect(rows()).toHaveLength(2);
  await press('Undo');
  expect(rows()).toHaveLength(3);
});
