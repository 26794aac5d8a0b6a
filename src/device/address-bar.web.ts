import type { showAddress as native } from './address-bar';

export const showAddress: typeof native = (link) => {
  try {
    history.replaceState(history.state, '', link);
  } catch {
    // Safari refuses more than 100 changes in 30 seconds. The router sets the address again once paging rests.
  }
};
