import { useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';

/** Whether the text is so large for the screen that a row has no room for more than its words. */
export const useIsCramped = (): boolean => useWindowDimensions().width / useFontScale() < 260;
