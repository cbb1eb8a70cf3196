import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePanelMetrics } from './usePanelMetrics';
import { AppText } from '../../../../components/AppText';
import { Sticker } from '../../../../components/stickers/Sticker';
import type { StickerId } from '../../../../components/stickers/stickerCatalog';
import { spacing } from '../../../../theme';

interface Props {
  stickerId: StickerId;
  message: string;
  /** The button under the message. */
  children: ReactNode;
}

/** Fills a panel that has no options to show. It scrolls at a large text size. */
export function PanelMessage({ stickerId, message, children }: Props): ReactNode {
  const { previewSize, messageVariant } = usePanelMetrics();

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <View style={styles.row}>
        <Sticker stickerId={stickerId} size={previewSize} />
        <AppText variant={messageVariant} maxFontSizeMultiplier={1.2} style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingHorizontal: spacing.lg },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
