import { View } from 'react-native';

export const loadGlyphFont = async () => ({});

export const GlyphCanvas = ({ drawing }) => <View testID="glyph-canvas" drawing={drawing} />;
