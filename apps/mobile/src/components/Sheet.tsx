import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollDividers } from './ScrollDividers';
import { colors, sizes, spacing } from '../theme';

interface Props {
  title: string;
  onClose(): void;
  /** Keeps the height constant for content that changes, such as search results. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet with scrolling content. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <View
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </View>
        <ScrollDividers hasFooter={Boolean(footer)}>
          {(scrollProps) => (
            <ScrollView
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </ScrollDividers>
        {footer && <Footer>{footer}</Footer>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderWidth: sizes.outlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: sizes.radius * 2,
    borderTopRightRadius: sizes.radius * 2,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
