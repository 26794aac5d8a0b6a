import type { ViewStyle } from 'react-native';
import type { coveredScreens as native } from './covered-screens';

// A stack hides a screen by `display: none`, under which a list measures its rows at no height and loses its place.
// So it is told to leave the screen showing, which is then hidden in a way that keeps its layout.
export const coveredScreens: typeof native = {
  presentation: 'transparentModal',
  style: { contentVisibility: 'hidden', visibility: 'hidden' } as ViewStyle,
};
