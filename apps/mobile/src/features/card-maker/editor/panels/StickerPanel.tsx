import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { OptionStrip } from './OptionStrip';
import type { PanelProps } from './panelProps';
import { SectionPicker } from './SectionPicker';
import { Swatch } from './Swatch';
import { usePanelMetrics } from './usePanelMetrics';
import { MascotMessage } from '../../../../components/MascotMessage';
import { Sticker } from '../../../../components/stickers/Sticker';
import { STICKER_PACKS } from '../../../../components/stickers/stickerCatalog';
import { spacing } from '../../../../theme';
import { isStickerLimitReached, MAX_STICKER_COUNT } from '../../design/designEdits';

const PACK_IDS = STICKER_PACKS.map(({ id }) => id);

export function StickerPanel({ content: { design }, editing }: PanelProps): ReactNode {
  const { t } = useTranslation(['cardMaker', 'stickers']);
  const { rowCount, swatchSize } = usePanelMetrics();
  const [packId, setPackId] = useState(PACK_IDS[0]);

  if (isStickerLimitReached(design)) {
    return (
      <ScrollView contentContainerStyle={styles.limit}>
        <MascotMessage tone="warning" message={t('stickers.limit', { count: MAX_STICKER_COUNT })} />
      </ScrollView>
    );
  }

  return (
    <>
      <SectionPicker
        values={PACK_IDS}
        selectedValue={packId}
        getLabel={(id) => t(`stickers:packs.${id}`)}
        onSelect={setPackId}
      />
      <OptionStrip key={packId} rowCount={rowCount}>
        {STICKER_PACKS[PACK_IDS.indexOf(packId)].stickerIds.map((stickerId) => (
          <Swatch
            key={stickerId}
            label={t(`stickers:names.${stickerId}`)}
            width={swatchSize}
            height={swatchSize}
            onPress={() => editing.insertSticker(stickerId)}
          >
            <Sticker stickerId={stickerId} size={swatchSize - spacing.xs} />
          </Swatch>
        ))}
      </OptionStrip>
    </>
  );
}

const styles = StyleSheet.create({
  limit: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
