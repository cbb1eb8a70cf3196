import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { spacing, type Tone, tones } from '../../theme';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
  retention: string;
}

/** One kind of stored data, with its retention period. */
export function PrivacyTopic({ icon, tone, title, text, retention }: Props): ReactNode {
  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <Icon icon={icon} color={tones[tone].text} />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption">{text}</AppText>
      <Badge icon={Clock} tone={tone} label={retention} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
