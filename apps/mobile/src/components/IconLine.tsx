import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, sizes, spacing, type Tone, tones } from '../theme';

interface Props {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

/** One item of an illustrated list. */
export function IconLine({ icon, text, tone = 'neutral' }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <View style={[styles.iconBox, { backgroundColor: colors[tones[tone].surface] }]}>
        <Icon icon={icon} color={tones[tone].text} size={20} />
      </View>
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconBox: { padding: spacing.sm, borderRadius: sizes.radius },
  text: { flex: 1 },
});
