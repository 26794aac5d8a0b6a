import { renderApp, settle } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { appSettings } from '@/device/app-settings';
import { gallery } from '@/device/gallery';

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

test('a denial leads to the settings, a failure is shown, and saving can be tried again but makes one copy', async () => {
  await renderApp('/wallpapers');
  await press('Stop signs');
  gallery.save.mockResolvedValueOnce('denied').mockRejectedValueOnce(new Error('No space'));
  await press('Save to gallery');
  await press('Open settings');
  expect(appSettings.open).toHaveBeenCalledTimes(1);
  await press('Save to gallery');
  expect(screen.getByText(/could not be saved/)).toBeTruthy();
  await press('Save to gallery');
  expect(screen.getByText(/Saved to your gallery/)).toBeTruthy();
  expect(gallery.save).toHaveBeenLastCalledWith(expect.any(Function), 'quran-wallpaper-stop-signs.png');
  await press('Saved');
  expect(gallery.save).toHaveBeenCalledTimes(3);
});
