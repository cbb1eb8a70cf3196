import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, sizes, spacing, type Tone, tones } from '../theme';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  /** Uses the tone's text colour as the fill. */
  isSolid?: boolean;
}

export function Badge({ label, tone, icon, isSolid = false }: Props): ReactNode {
  const { text, surface } = tones[tone];
  const labelColor = isSolid ? 'onPrimary' : text;

  return (
    <View style={[styles.badge, { backgroundColor: colors[isSolid ? text : surface] }]}>
      {icon && <Icon icon={icon} color={labelColor} size={14} />}
      <AppText variant="labelStrong" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: sizes.radiusSmall,
  },
  label: { flexShrink: 1 },
});
