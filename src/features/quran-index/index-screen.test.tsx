import { renderApp, settle } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

async function press(element) {
  fireEvent.press(element);
  await settle();
}
const filter = (text) => fireEvent.changeText(screen.getByLabelText('Filter by name or number'), text);

test('Juz 30 opens the reader at its start page', async () => {
  await renderApp('/quran');
  await press(screen.getByRole('tab', { name: 'Juz' }));
  expect(screen.getAllByTestId(/^juz-/)).toHaveLength(30);
  await press(screen.getByTestId('juz-30'));
  expect(await screen.findByTestId('mushaf-page-582')).toBeTruthy();
  expect(screen.getByTestId('ayah-78-1')).toBeTruthy();
});

test('the filter knows South Asian names', async () => {
  await renderApp('/quran');
  for (const [name, number] of Object.entries({ "Mu'min": 40, Dahr: 76, Lahab: 111, 'Ha Meem Sajdah': 41 })) {
    filter(name);
    expect(screen.getAllByTestId(/^surah-/)[0].props.testID).toBe(`surah-${number}`);
  }
});

test('what names no surah can be searched for in the text', async () => {
  await renderApp('/quran');
  filter('الحي القيوم');
  await press(screen.getByRole('button', { name: 'Search the Quran for “الحي القيوم”' }));
  expect(await screen.findByTestId('search-count')).toHaveTextContent('2');
});
