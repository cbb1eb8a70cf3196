import type { ReactNode } from 'react';

import type { PanelProps } from './panels/panelProps';
import { CardStage } from './stage/CardStage';
import { ToolTabs } from './ToolTabs';
import { useLayerEditing } from './useLayerEditing';

/** The card above its tools. They share the selection. */
export function CardWorkspace({ cardId, content, editor }: Omit<PanelProps, 'editing'>): ReactNode {
  const editing = useLayerEditing(editor, content);

  return (
    <>
      <CardStage content={content} editing={editing} />
      <ToolTabs cardId={cardId} content={content} editor={editor} editing={editing} />
    </>
  );
}
