import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH, parseCodeInput } from './signInInput';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colors, ltrStyle, sizes, spacing } from '../../theme';

/** The limits that openapi.yaml states for POST /auth/code. */
const CODE_LIMITS = { minutes: 10, tries: 5 };

interface Props {
  code: string;
  errorMessage?: string;
  onChange(code: string): void;
}

/** One invisible input over a cell per digit, so that paste, autofill and deletion are the system's. */
export function CodeField({ code, errorMessage, onChange }: Props): ReactNode {
  const { t } = useTranslation('account');
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{t('code.label')}</AppText>
      <View>
        <View aria-hidden style={[styles.cells, ltrStyle]}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index < code.length && styles.filledCell,
                isFocused && index === code.length && styles.activeCell,
                hasError && styles.invalidCell,
              ]}
            >
              <AppText variant="display" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {hasError && (
        <AppText variant="captionStrong" color="error">
          {errorMessage}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted">
        {t(hasError ? 'code.invalidHint' : 'code.hint', CODE_LIMITS)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.outlineWidth,
    borderColor: colors.outlineMuted,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  filledCell: { borderColor: colors.outline },
  activeCell: { borderColor: colors.outline, backgroundColor: colors.selected },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touch to a view with an opacity under 0.01. Tiny text keeps the caret at the end.
  input: { opacity: 0.02, fontSize: 1 },
});
