import { assets } from '@content/fonts/assets';
import { useFonts } from 'expo-font';

/** Phones lay text out once, so the faces must be there before the first screen. A failure leaves the system's. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({ Amiri: assets.amiri(), Nastaliq: assets.nastaliq() });
  return loaded || error !== null;
}
