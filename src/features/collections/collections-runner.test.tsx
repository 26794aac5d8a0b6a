import { settle } from '@test/render-app';
import { render } from '@testing-library/react-native';
import { bundledFile } from '@/device/bundled-file';
import { CollectionsRunner } from './collections-runner';

test('a collection that came short is logged at start-up', async () => {
  const { json } = bundledFile;
  jest
    .spyOn(bundledFile, 'json')
    .mockImplementation(async (asset) => (await json(asset)).filter(({ id }) => id !== 'kalma:tayyib'));
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<CollectionsRunner />);
  await settle();
  expect(log.mock.calls).toEqual([['The collection "kalma" has 5 items, and needs 6.']]);
});
