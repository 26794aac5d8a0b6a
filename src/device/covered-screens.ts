import type { ViewStyle } from 'react-native';

type Covering = Readonly<{ presentation?: 'transparentModal'; style?: ViewStyle }>;

/** How a stack keeps a screen that another covers, so that it comes back as it was left. */
export const coveredScreens: Covering = {};
