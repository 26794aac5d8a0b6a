import { reinstallApp, restartApp, settle } from '@test/render-app';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { sound } from '@/device/audio-player';
import { clipboard } from '@/device/clipboard';
import { fakeNotifications } from '@/device/notifications';
import { rabbanaClips } from '@/device/rabbana-clips';
import { loadItems } from '@/services/collections/items';
import { ITEM_NOTES, ITEM_TITLES } from './item-titles';

const card = (id) => within(screen.getByTestId(`item-${id}`));
async function press(name, scope = screen) {
  fireEvent.press(scope.getByRole('button', { name }));
  await settle();
}
const setClock = (time) => jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());

afterEach(() => jest.restoreAllMocks());

test('every entry of the data files has a title, and no title or note is left over', async () => {
  const slugs = (await loadItems()).map(({ slug }) => slug).filter((slug) => !/^\d/.test(slug));
  expect(new Set(Object.keys({ ...ITEM_TITLES, ...ITEM_NOTES }))).toEqual(new Set(slugs));
  expect(slugs.filter((slug) => !ITEM_TITLES[slug])).toEqual([]);
});

test('acceptance 11: the list has 40 Rabbanas, and the first plays from the app’s own files', async () => {
  await reinstallApp('/collections/rabbana');
  expect(screen.getByTestId('collection-count')).toHaveTextContent('40');
  expect(screen.getAllByTestId(/^item-rabbana:/)).toHaveLength(40);
  await press('Play Rabbana 1', card('rabbana:1'));
  expect(sound).toMatchObject({ uri: 'file:///bundle/rabbana1.mp3', isPlaying: true });
  await press('Pause Rabbana 1', card('rabbana:1'));
  expect(sound.isPlaying).toBe(false);
});

test('a build without recordings says so, and offers no play button', async () => {
  rabbanaClips.index.mockResolvedValueOnce(undefined);
  await reinstallApp('/collections/rabbana');
  expect(screen.getByText('This build has no recitation.')).toBeTruthy();
  expect(screen.queryByLabelText('Play Rabbana 1')).toBeNull();
});

test('azkar count down, survive a restart, show on Home at their time, and start afresh the next day', async () => {
  setClock('2027-03-10T07:00');
  await reinstallApp('/collections/morning');
  await press(/Left to say: 1/, card('morning:ayat-al-kursi'));
  await press(/Left to say: 3/, card('morning:al-ikhlas'));
  await restartApp('/collections/morning');
  expect(card('morning:al-ikhlas').getByLabelText(/Left to say: 2/)).toBeTruthy();

  await restartApp('/');
  expect(screen.getByTestId('azkar-suggestion')).toHaveTextContent(/Morning Azkar1 of 26 done/);
  setClock('2027-03-11T07:00');
  await restartApp('/collections/morning');
  expect(screen.getByText('0 of 26 done')).toBeTruthy();
});

test('Home follows the prayer times of the place, and the evening azkar get a reminder after Asr', async () => {
  // In London on this day Asr is at about 13:40, and Isha at about 18:00.
  setClock('2027-12-21T14:15Z');
  await reinstallApp('/');
  const london = { latitude: 51.5074, longitude: -0.1278, name: 'London', country: 'GB', timeZone: 'Europe/London' };
  await act(async () => require('@/services/prayer/place').setPlace(london));
  await press(/Evening Azkar/);
  fireEvent.press(screen.getByRole('switch', { name: /Daily reminder/ }));
  await waitFor(() => expect(fakeNotifications.pending.size).toBeGreaterThanOrEqual(7), { timeout: 60_000 });
  const [first] = fakeNotifications.pending.values();
  expect(first).toMatchObject({ title: 'Evening azkar', link: '/collections/evening' });
});

test('where Isha falls after midnight, the evening azkar are offered past midnight too', async () => {
  setClock('2027-06-21T00:10+02:00');
  await reinstallApp('/');
  const tromso = { latitude: 69.65, longitude: 18.96, name: 'Tromso', country: 'NO', timeZone: 'Europe/Oslo' };
  await act(async () => require('@/services/prayer/place').setPlace(tromso));
  expect(await screen.findByTestId('azkar-suggestion')).toHaveTextContent(/Evening Azkar/);
});

test('a dua that was found by search can be copied, and kept as a favourite', async () => {
  await reinstallApp('/collections');
  fireEvent.changeText(screen.getByLabelText('Search duas, azkar and Names'), 'leaving mosque');
  await press('Copy text');
  expect(clipboard.copy).toHaveBeenLastCalledWith(expect.stringMatching(/^اللَّهُمَّ[^]*bounty[^]*Sahih Muslim 713$/));
  await press('Add to favourites');
  await restartApp('/collections/favourites');
  expect(screen.getByText('Leaving the mosque')).toBeTruthy();
});

test('search takes a collection’s name, and a request in everyday words', async () => {
  await reinstallApp('/collections');
  const search = (query) => fireEvent.changeText(screen.getByLabelText('Search duas, azkar and Names'), query);
  search('kalma');
  await settle();
  expect(screen.getAllByTestId(/^item-kalma:/)).toHaveLength(6);
  search('dua for eating');
  await settle();
  expect(screen.getByText('Before eating')).toBeTruthy();
});

test('an unknown collection gives a message and a way on', async () => {
  await reinstallApp('/collections/constructor');
  expect(screen.getByRole('button', { name: 'Go to Home' })).toBeTruthy();
});
