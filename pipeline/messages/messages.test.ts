import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { readCatalogue, TRANSLATED_LANGUAGES } from './catalogue';

const [catalogue] = await getCatalogs(getConfig());
const inCode = Object.entries(await catalogue.collect());

function placeholders(message) {
  const names = (tokens) =>
    [tokens].flat().flatMap((token) =>
      Array.isArray(token)
        ? [
            token[0],
            ...Object.values(token[2] ?? {})
              .filter(Array.isArray)
              .flatMap(names),
          ]
        : [],
    );
  return [...new Set(names(compileMessageOrThrow(message)))].sort().join();
}

test.each(TRANSLATED_LANGUAGES)(
  'every string of the interface is in %s, with the same placeholders',
  async (language) => {
    const translations = await readCatalogue(language);
    const faulty = inCode.filter(
      ([id, { message }]) => !translations[id] || placeholders(translations[id]) !== placeholders(message),
    );
    expect(inCode.length).toBeGreaterThan(300);
    expect(faulty.map(([, { message }]) => message)).toEqual([]);
  },
);
