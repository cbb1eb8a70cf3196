import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, panelStyle, pressedStyle, sizes, spacing } from '../../theme';
import { useSettingsStore } from '../settings/settingsStore';

const THUMB_SIZE = 24;

export function ConsentSwitch(): ReactNode {
  const { t } = useTranslation('privacy');
  const isOn = useSettingsStore((state) => state.consent.analytics === true);
  const setAnalyticsConsent = useSettingsStore((state) => state.setAnalyticsConsent);

  return (
    <Pressable
      role="switch"
      aria-label={t('consent.label')}
      aria-checked={isOn}
      onPress={() => setAnalyticsConsent(!isOn)}
      style={({ pressed }) => [styles.panel, isOn && styles.checkedPanel, pressed && pressedStyle]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {t('consent.label')}
        </AppText>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={1.5}
          color={isOn ? 'success' : 'textMuted'}
        >
          {t(isOn ? 'consent.on' : 'consent.off')}
        </AppText>
      </View>
      <View style={[styles.track, isOn && styles.checkedTrack]}>
        <View style={styles.thumb}>{isOn && <Icon icon={Check} size={14} />}</View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...panelStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  checkedPanel: { backgroundColor: colors.successSurface },
  text: { flex: 1 },
  track: {
    width: 56,
    flexDirection: 'row',
    padding: 2,
    borderWidth: sizes.outlineWidth,
    borderColor: colors.outline,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: { justifyContent: 'flex-end', backgroundColor: colors.progress },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.outlineWidth,
    borderColor: colors.outline,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.surface,
  },
});
