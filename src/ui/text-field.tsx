import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { textScale } from './font-scale';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, TOUCH_SIZE, useTheme } from './theme';

type Props = TextInputProps & {
  label: string;
  /** Leaves the label to screen readers, for a search box that its icon and placeholder explain. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** A control inside the field's end, such as Clear. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hideLabel, hint, error, icon, action, style, ...input }: Props): ReactNode {
  const { colors, isDark, language, direction } = useTheme();
  const edge = { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.outline };
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, edge]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} tone="muted" size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...input}
          style={[
            styles.input,
            language === 'ur' && styles.urdu,
            direction === 'rtl' && !input.value && styles.emptyRtl,
            input.multiline && styles.multiline,
            { color: colors.ink, fontSize: 16 * textScale(input.maxFontSizeMultiplier) },
            style,
          ]}
        />
        {action}
      </View>
      {!!(error ?? hint) && (
        <Text variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.md },
  icon: { paddingStart: space.md },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, padding: space.md, borderRadius: radius.md },
  // Nastaliq's own line is tall enough to need little padding.
  urdu: { fontFamily: 'Nastaliq', paddingVertical: space.xs },
  // A field takes the direction of its text, and with none it would start on the left.
  emptyRtl: { textAlign: 'right' },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
