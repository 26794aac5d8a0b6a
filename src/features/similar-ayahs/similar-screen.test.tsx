import { screen } from '@testing-library/react-native';
import { renderApp } from '@test/render-app';

test.each([
  ['/similar/2/173', /16:115/],
  ['/similar/2/255', /No ayah nearly matches Al-Baqarah 2:255/],
])('%s shows %s', async (link, text) => {
  await renderApp(link);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
