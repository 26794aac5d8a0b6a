import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Directed } from './directed';
import { IconButton } from './icon-button';
import { isStrayTap } from './stray-tap';
import { Text } from './text';
import { COLUMN_WIDTH, radius, space, useTheme } from './theme';
import { useSystemBack } from './use-system-back';

type Props = Readonly<{
  visible?: boolean;
  title: string;
  onClose: () => void;
  /** Off for rows, which bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}>;

/** A modal panel: at the foot of a phone's screen, in the middle of a wide one. Its content scrolls. */
export function Sheet({ visible = true, ...props }: Props): ReactNode {
  return useIsFocused() && visible && <OpenSheet {...props} />;
}

function OpenSheet({ title, onClose, padded = true, children }: Props): ReactNode {
  const { t } = useLingui();
  const { colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;
  useSystemBack(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <View style={[styles.fill, isWide ? styles.centred : styles.atFoot, { paddingTop: insets.top + space.lg }]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) => {
              if (!isStrayTap('shade', nativeEvent)) onClose();
            }}
          />
          <Directed
            direction={direction}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isWide ? styles.floating : { paddingBottom: insets.bottom },
              { backgroundColor: colors.surface },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.5} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon={X} tone="muted" label={t`Close`} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={padded ? styles.padded : styles.bare}
            >
              {children}
            </ScrollView>
          </Directed>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  atFoot: { justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.lg },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  floating: { width: 480, borderRadius: radius.lg },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: space.lg, padding: space.sm },
  padded: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
  bare: { paddingBottom: space.md },
});
