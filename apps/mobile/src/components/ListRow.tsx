import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type ColorName, pressedStyle, spacing } from '../theme';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  color?: ColorName;
  onPress(): void;
}

export function ListRow({ icon, title, subtitle, color, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <Icon icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" maxFontSizeMultiplier={1.5} color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="textMuted" isDirectional />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
