import { fireEvent, screen } from '@testing-library/react-native';
import { reinstallApp, restartApp, settle } from '@test/render-app';

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

test('a marked surah is due, a grade leads on and can be undone, and a kill loses none', async () => {
  await reinstallApp('/memorise');
  await press('Mark pages or surahs');
  await press(/^From/);
  await press(/^67\./, 'radio');
  await press('Mark as memorised');
  await press('Revise 3 pages');
  await press('Forgot');
  expect(await screen.findByText('How was page 563?')).toBeOnTheScreen();
  await press('Undo the last grade');
  expect(await screen.findByText('How was page 562?')).toBeOnTheScreen();
  await press('Good');

  await restartApp('/memorise');
  expect(await screen.findByRole('button', { name: 'Revise 2 pages' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Juz 29: 3 of 20 pages memorised, 0 weak')).toBeOnTheScreen();
});
