import type { CardContent } from '../../renderer/cardContent';
import type { CardEditor } from '../cardEditor';
import type { LayerEditing } from '../useLayerEditing';

export interface PanelProps {
  cardId: string;
  content: CardContent;
  editor: CardEditor;
  editing: LayerEditing;
}
