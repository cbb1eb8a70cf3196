import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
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
        onAccessibilityEscape={onClose}
        style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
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
  title: { flex: 1, paddingHorizontal: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
