import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { Button, Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { addSampleCards } from './addSampleCards';
import { DevOptionRow } from './DevOptionRow';
import { useDevMenuVisibility } from './useDevMenuVisibility';
import type { Services } from '../../src/services/services';
import { colors, spacing } from '../../src/theme';

export function DevMenu({ services }: { services: Services }): ReactElement {
  const { isVisible, closeMenu } = useDevMenuVisibility();

  async function reloadWithSampleCards(): Promise<void> {
    await addSampleCards(services);
    closeMenu();
    await reloadAppAsync();
  }

  return (
    <Modal visible={isVisible} onRequestClose={closeMenu}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>
            <Button title="Close" color={colors.primary} onPress={closeMenu} />
            <Button title="Add sample cards" color={colors.text} onPress={reloadWithSampleCards} />
            <DevOptionRow
              name="photoPermission"
              label="Photo permission"
              values={['system', 'undetermined', 'granted', 'denied']}
            />
            <DevOptionRow
              name="savePermission"
              label="Save permission"
              values={['system', 'denied']}
            />
            <DevOptionRow
              name="billingFailure"
              label="Billing failure"
              values={['none', 'cancelled', 'refused', 'offline', 'unavailable']}
            />
            <DevOptionRow name="isPurchaseLapsed" label="Purchase lapsed" values={[false, true]} />
            <DevOptionRow
              name="translatorFailure"
              label="Translator failure"
              values={['none', 'timeout', 'refusal', 'error', 'too_long']}
            />
            <DevOptionRow
              name="translatorDelayMs"
              label="Translator delay (ms)"
              values={[0, 2000, 10000]}
            />
            <DevOptionRow
              name="clockOffsetHours"
              label="Clock offset (hours)"
              values={[0, 12, 24, 169, 744]}
            />
            <DevOptionRow
              name="isKoreanVoiceMissing"
              label="Korean voice missing"
              values={[false, true]}
            />
            <DevOptionRow name="isStorageFull" label="Storage full" values={[false, true]} />
            <DevOptionRow
              name="isCaptureFailing"
              label="PNG capture fails"
              values={[false, true]}
            />
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, padding: spacing.lg },
});
