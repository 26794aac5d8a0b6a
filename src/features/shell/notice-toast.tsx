import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissNotice, footHeightAtom, noticeAtom } from '@/services/notices';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { radius, space, TOUCH_SIZE, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export function NoticeToast(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const notice = useAtomValue(noticeAtom);
  const bottom = useSafeAreaInsets().bottom + useAtomValue(footHeightAtom) + space.md;
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

  function act(): void {
    dismissNotice();
    notice?.action?.run();
  }
  return (
    <View role="status" style={[styles.place, { bottom }]}>
      {notice && (
        <View testID="notice" style={[styles.toast, { backgroundColor: colors.ink }]}>
          <Text tone="background" style={styles.message}>
            {notice.message}
          </Text>
          {notice.action && (
            <Touchable onPress={act} style={styles.action}>
              <Text variant="label" tone="highlight">
                {notice.action.label}
              </Text>
            </Touchable>
          )}
          {notice.isFailure && <IconButton icon={X} tone="background" label={t`Close`} onPress={dismissNotice} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', start: space.md, end: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: TOUCH_SIZE,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  action: { justifyContent: 'center', paddingHorizontal: space.lg, maxWidth: '45%' },
});
