import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { SaveFailureNotice } from './SaveFailureNotice';
import { ScrollDividers } from './ScrollDividers';
import { colors, sizes, spacing } from '../theme';

interface Props {
  header?: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false for a screen that holds a canvas or its own list. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  contentStyle,
  children,
}: Props): ReactNode {
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <SaveFailureNotice />
        {isScrollable ? (
          <ScrollDividers hasFooter={Boolean(footer)}>
            {(scrollProps) => (
              <ScrollView
                {...scrollProps}
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, styles.scrollContent, contentStyle]}
              >
                {children}
              </ScrollView>
            )}
          </ScrollDividers>
        ) : (
          <View style={[styles.content, styles.fixedContent, contentStyle]}>{children}</View>
        )}
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  fixedContent: { flex: 1 },
});
