import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { Stage } from './stageGeometry';
import type { LayerDrag } from './useLayerDrag';
import { createRequiredContext } from '../../../../services/context';
import type { Frame, Layer } from '../../design/layers';
import type { LayerEditing } from '../useLayerEditing';

interface StageState {
  stage: Stage;
  drag: LayerDrag;
  editing: LayerEditing;
  letterText: string;
}

export const [StageContext, useStageContext] = createRequiredContext<StageState>('StageContext');

/** Returns the frame of layer as it appears. It changes only while that layer moves. */
export function useLiveFrame({ id, frame }: Layer): DerivedValue<Frame> {
  const { liveLayers } = useStageContext().drag;
  return useDerivedValue(() => liveLayers.get().find((layer) => layer.id === id)?.frame ?? frame);
}
