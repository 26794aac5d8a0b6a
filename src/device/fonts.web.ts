import { assets } from '@content/fonts/assets';
import type { useFontsReady as native } from './fonts';

// The browser fetches a face only once some text uses it.
document.fonts.add(new FontFace('Amiri', `url("${assets.amiri()}")`, { display: 'swap' }));
document.fonts.add(new FontFace('Nastaliq', `url("${assets.nastaliq()}")`, { display: 'swap' }));

export const useFontsReady: typeof native = () => true;
