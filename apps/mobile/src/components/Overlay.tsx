import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextDirection } from '../locales/useLanguage';
import { colors, spacing } from '../theme';

interface Props {
  /** Called for a tap on the scrim and for Android's back button. */
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The modal layer under sheets and dialogs. iOS presents one modal at a time, so do not open a
 * second overlay or a system picker in the handler that closes this one.
 */
export function Overlay({ onClose, style, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const direction = useTextDirection();
  const animationType = useReducedMotion() ? 'none' : 'fade';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, style, { direction, paddingTop: insets.top + spacing.md }]}>
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={() => onClose()}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
});
