import { network } from '../network';

const ADDRESS = 'https://audio.test';

/** What the backend answers, by path: a body, a status, or a function that gives either when it likes. */
export const served = new Map();

/** The path of each request, in order. */
export const requested: string[] = [];

export const audioBackend = {
  address: () => ADDRESS,
  get: async (url) => {
    if ((await network.connection()) === 'offline') throw new TypeError('Network request failed');
    const path = url.slice(ADDRESS.length + 1);
    requested.push(path);
    const entry = served.get(path) ?? 404;
    const answer = typeof entry === 'function' ? await entry() : entry;
    const status = typeof answer === 'number' ? answer : 200;
    return { ok: status === 200, status, text: async () => answer };
  },
};
