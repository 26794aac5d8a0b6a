import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './back-button';
import { EachInTurn, InTurn } from './in-turn';
import { Text } from './text';
import { COLUMN_WIDTH, space, useTheme } from './theme';
import { useWindowTitle } from './use-window-title';

type Props = Readonly<{
  title: string;
  /** The first screen of a tab, which has no way back. */
  isRoot?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in place under the header, such as a search box. */
  pinned?: ReactNode;
  /** Off where the child scrolls by itself, as a `List` does, or fills the screen. */
  scroll?: boolean;
  children: ReactNode;
}>;

export function Screen({ title, isRoot, actions, pinned, scroll = true, children }: Props): ReactNode {
  const { colors, language } = useTheme();
  const insets = useSafeAreaInsets();
  useWindowTitle(title);
  const ground = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.fill, ground]}>
      <View style={[styles.column, styles.header, language === 'ur' && styles.urduHeader]}>
        {!isRoot && <BackButton />}
        <Text
          role="heading"
          aria-level={1}
          variant={isRoot ? 'title' : 'heading'}
          maxFontSizeMultiplier={1.5}
          style={[styles.fill, isRoot && styles.rootTitle]}
        >
          {title}
        </Text>
        {actions}
      </View>
      <InTurn>{!!pinned && <View style={[styles.column, styles.pinned]}>{pinned}</View>}</InTurn>
      <InTurn>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, styles.content]}>
            <EachInTurn share={1 / 2}>{children}</EachInTurn>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </InTurn>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.xs },
  // Nastaliq's tallest letters rise above their line.
  urduHeader: { paddingTop: space.sm },
  rootTitle: { paddingHorizontal: space.md },
  pinned: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.xs, paddingBottom: space.xxl, gap: space.lg },
});
