import { fireEvent, screen } from '@testing-library/react-native';
import { reinstallApp, restartApp } from '@test/render-app';

test('the colours are off at first, and stay on once chosen', async () => {
  const toggle = () => screen.findByRole('switch', { name: /Colour the rules/ });
  await reinstallApp('/settings/tajweed');
  expect(await toggle()).not.toBeChecked();
  fireEvent.press(await toggle());
  await restartApp('/settings/tajweed');
  expect(await toggle()).toBeChecked();
  expect(screen.getByText('Qalqalah')).toBeOnTheScreen();
});
