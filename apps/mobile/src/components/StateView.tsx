import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useIsWindowShort } from './useIsWindowShort';
import { spacing } from '../theme';
import { Mascot, type MascotPose } from './pixel/Mascot';

interface Props {
  pose: MascotPose;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Fills the free space with an empty, loading, error or success state. */
export function StateView({ pose, title, message, children }: Props): ReactNode {
  const mascotWidth = useIsWindowShort() ? 104 : 130;

  return (
    <View style={styles.state}>
      <View style={styles.mascot}>
        <Mascot pose={pose} width={mascotWidth} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  mascot: { alignSelf: 'center', marginBottom: spacing.sm },
});
