import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { useTextDirection } from '../locales/useLanguage';
import { colors, sizes, spacing, typography } from '../theme';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Hides the visible label of a field whose purpose is evident, such as a search field. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  leading,
  trailing,
  style,
  ...inputProps
}: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const textAlign = useTextDirection() === 'rtl' ? 'right' : 'left';
  const hasError = errorMessage !== undefined;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="captionStrong">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { textAlign }, style]}
        />
        {trailing}
      </View>
      {hasError && (
        <AppText variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outlineMuted,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  focusedBox: { padding: 0, borderWidth: sizes.outlineWidth, borderColor: colors.outline },
  invalidBox: { padding: 0, borderWidth: sizes.outlineWidth, borderColor: colors.error },
  leading: { paddingStart: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
