import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { reinstallApp, restartApp, settle } from '@test/render-app';
import { clipboard } from '@/device/clipboard';
import { deviceLocale } from '@/device/device-locale';
import { keepAwake } from '@/device/keep-awake';
import { share } from '@/device/share';

async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle();
}

async function swipe(id, translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId(id), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
  await settle();
}

async function openMenu(key) {
  fireEvent(await screen.findByTestId(`ayah-${key}`), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await settle();
}

afterEach(() => deviceLocale.tags.mockReturnValue(['en-GB']));

test('check 2: after a kill on page 250, Continue opens page 250', async () => {
  await reinstallApp('/');
  expect(screen.getByTestId('continue-reading')).toHaveTextContent(/Start reading/);
  await restartApp('/page/249');
  await swipe('page-drag', 200);
  expect(keepAwake).toHaveBeenCalled();

  await restartApp('/');
  expect(screen.getByTestId('continue-reading')).toHaveTextContent(/Continue reading.*Ar-Ra'd.*Page 250 · Juz 13/);
  fireEvent.press(screen.getByTestId('continue-reading'));
  expect(await screen.findByTestId('mushaf-page-250')).toBeOnTheScreen();
});

test('check 3: a bookmark on 2:255 is listed, swiped away and brought back', async () => {
  await reinstallApp('/ayah/2/255');
  await openMenu('2-255');
  await press('Bookmark');
  await restartApp('/bookmarks');
  expect(await screen.findAllByTestId(/^bookmark-/)).toHaveLength(1);

  await swipe('swipe-bookmark-2-255', -200);
  expect(screen.getByText('No bookmarks yet.')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByTestId('bookmark-2-255')).toHaveTextContent(/Al-Baqarah 2:255/);
});

test('check 4: the translation view shows each ayah of page 1 above its translation', async () => {
  await reinstallApp('/page/1');
  await press('Translation', 'switch');
  expect(await screen.findByTestId('translation-1:2')).toHaveTextContent(
    /praise is \[due\] to Allah, Lord of the worlds/,
  );
  const order = screen.getAllByTestId(/^(ayah-1-|translation-1:)/).map(({ props }) => props.testID);
  expect(order).toEqual([1, 2, 3, 4, 5, 6, 7].flatMap((ayah) => [`ayah-1-${ayah}`, `translation-1:${ayah}`]));
});

test('the first translation is that of the device’s language', async () => {
  deviceLocale.tags.mockReturnValue(['fr-FR']);
  await reinstallApp('/settings/translation');
  expect(screen.getByRole('radio', { name: /Français/ })).toBeChecked();
});

test('a long press finds the ayah under the finger, which can be copied and shared', async () => {
  await reinstallApp('/page/604');
  const { left, top } = (await screen.findByTestId('ayah-113-1')).props.style[1];
  const text = screen.getByTestId('ayah-113-1').props['aria-label'];
  const hold = async () => {
    act(() =>
      fireGestureHandler(
        getByGestureTestId('page-hold'),
        [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: left + 30, y: top + 10 })),
      ),
    );
    await settle();
  };
  await hold();
  await press('Copy text');
  expect(text.replace(/\p{M}/gu, '')).toBe('قل أعوذ برب ٱلفلق');
  expect(clipboard.copy).toHaveBeenCalledWith(text);
  await hold();
  await press('Share');
  expect(share.text).toHaveBeenCalledWith(`${text}\n\nAl-Falaq 113:1`);
});

test.each(['ar-SA', 'ur-PK', 'id-ID'])('dragging rightwards goes from page 10 to 11 on a device in %s', async (tag) => {
  deviceLocale.tags.mockReturnValue([tag]);
  await reinstallApp('/page/10');
  await screen.findByTestId('mushaf-page-10');
  await swipe('page-drag', 200);
  expect(screen.getByTestId('mushaf-page-11')).toBeOnTheScreen();
});
