import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { EditableLayer } from './EditableLayer';
import { SelectionOverlay } from './SelectionOverlay';
import { SnapGuides } from './SnapGuides';
import { StageContext } from './stageContext';
import { INITIAL_STAGE_SIZE, layOutStage } from './stageGeometry';
import { createStageGesture } from './stageGestures';
import { useLayerDrag } from './useLayerDrag';
import { useLayoutSize } from '../../../../components/useLayoutSize';
import { colors, ltrStyle, panelStyle, sizes } from '../../../../theme';
import { getCardHeight } from '../../design/formats';
import { getLayers } from '../../design/layers';
import type { CardContent } from '../../renderer/cardContent';
import { CardRenderer } from '../../renderer/CardRenderer';
import type { LayerEditing } from '../useLayerEditing';

interface Props {
  content: CardContent;
  editing: LayerEditing;
}

/** The editable card. One gesture surface covers the stage, so a second finger can land anywhere. */
export function CardStage({ content, editing }: Props): ReactNode {
  const { design, photo, letter } = content;
  const [size, handleLayout] = useLayoutSize(INITIAL_STAGE_SIZE);
  const stage = useMemo(() => layOutStage(size, design.format), [size, design.format]);
  const layers = useMemo(() => getLayers(design, photo !== null), [design, photo]);
  const cardHeight = getCardHeight(design.format);
  const drag = useLayerDrag(layers, cardHeight, editing);
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const selectedLayer = layers.find(({ id }) => id === editing.selectedId);

  return (
    <StageContext value={{ stage, drag, editing, letterText: letter.text }}>
      <View style={[ltrStyle, styles.stage]} onLayout={handleLayout}>
        <GestureDetector gesture={createStageGesture(stage, drag, editing, touchStart)}>
          <View collapsable={false} style={[StyleSheet.absoluteFill, styles.surface]}>
            <View style={styles.card}>
              <CardRenderer
                content={content}
                width={stage.card.width}
                LayerView={EditableLayer}
                isUnwrittenFaint
              />
              <SnapGuides cardHeight={cardHeight} />
            </View>
          </View>
        </GestureDetector>
        {selectedLayer && <SelectionOverlay key={selectedLayer.id} layer={selectedLayer} />}
      </View>
    </StageContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  surface: { alignItems: 'center', justifyContent: 'center' },
  card: {
    borderWidth: sizes.outlineWidth,
    borderColor: colors.outline,
    boxShadow: panelStyle.boxShadow,
  },
});
