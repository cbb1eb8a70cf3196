import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardEditor } from './cardEditor';
import { LAYER_ACTIONS, type LayerAction } from './layerActions';
import type { StickerId } from '../../../components/stickers/stickerCatalog';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/services';
import type { CardDesign } from '../design/cardDesign';
import {
  addSticker,
  getNextStickerId,
  isStickerLimitReached,
  MAX_STICKER_COUNT,
} from '../design/designEdits';
import { findStickerPlacement } from '../design/freeSpace';
import { type Frame, type LayerId, setLayerFrame } from '../design/layers';
import type { CardContent } from '../renderer/cardContent';

export interface LayerEditing {
  selectedId: LayerId | null;
  selectLayer(layerId: LayerId | null): void;
  insertSticker(stickerId: StickerId): void;
  performAction(layerId: LayerId, action: LayerAction): void;
  commitFrame(layerId: LayerId, frame: Frame): void;
}

/** Holds the selection, and applies the edits that can change it. */
export function useLayerEditing(editor: CardEditor, content: CardContent): LayerEditing {
  const { design } = content;
  const { t } = useTranslation('cardMaker');
  const { haptics } = useServices();
  const showToast = useToast();
  const [selectedId, selectLayer] = useState<LayerId | null>(null);

  function createSticker(change: (current: CardDesign) => CardDesign): void {
    if (isStickerLimitReached(design)) {
      showToast(t('stickers.limit', { count: MAX_STICKER_COUNT }));
      return;
    }
    selectLayer(getNextStickerId(design));
    editor.editDesign(change);
    haptics.playFeedback('impact');
  }

  return {
    selectedId,
    selectLayer,
    insertSticker: (stickerId) =>
      createSticker((current) => addSticker(current, stickerId, findStickerPlacement(content))),
    commitFrame: (layerId, frame) =>
      editor.editDesign((current) => setLayerFrame(current, layerId, frame)),
    performAction(layerId, action) {
      const applyChange = action === 'duplicate' ? createSticker : editor.editDesign;
      applyChange((current) => LAYER_ACTIONS[action](current, layerId));
    },
  };
}
