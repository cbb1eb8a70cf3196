import { getCardEditor } from './cardEditor';
import { createTestApp } from '../../../../test/renderApp';
import { addDesignedCard } from '../../../../test/renderCardMaker';
import { DESIGN_DOCUMENT } from '../design/cardDesign';
import { TEMPLATES } from '../design/templates';
import { EMPTY_INK, INK_DOCUMENT } from '../ink/cardInk';

async function createEditor() {
  const app = await createTestApp();
  const { cards } = app;
  const cardId = await addDesignedCard(app, { design: TEMPLATES.cake, ink: EMPTY_INK });
  const loadDesign = () => cards.loadDocument(cardId, DESIGN_DOCUMENT);
  return { cards, cardId, editor: getCardEditor(cards, cardId), loadDesign };
}

it('undoes edits in reverse order', async () => {
  const { editor, loadDesign } = await createEditor();
  editor.setDesignFields({ format: 'story' });
  editor.setDesignFields({ backgroundId: 'navy' });

  editor.undoEdit();

  expect(await loadDesign()).toEqual({ ...TEMPLATES.cake, format: 'story' });
});

it('drops the redo steps on a new edit', async () => {
  const { editor } = await createEditor();
  editor.setDesignFields({ format: 'story' });
  editor.undoEdit();

  editor.setDesignFields({ backgroundId: 'navy' });

  expect(editor.historyStore.getState().redoStack).toEqual([]);
});

it('ignores an edit that changes nothing', async () => {
  const { cards, cardId, editor } = await createEditor();
  const expected = cards.getCard(cardId).updatedAt;

  editor.setDesignFields({ format: 'portrait' });

  expect(cards.getCard(cardId).updatedAt).toBe(expected);
});

it('ignores an edit that would store an invalid design', async () => {
  const { editor, loadDesign } = await createEditor();

  editor.setDesignFields({ textBox: { ...TEMPLATES.cake.textBox, x: NaN } });

  expect(await loadDesign()).toEqual(TEMPLATES.cake);
});

it('does not undo over a restored backup', async () => {
  const { cards, cardId, editor, loadDesign } = await createEditor();
  editor.setDesignFields({ format: 'story' });
  const snapshot = await cards.exportCard(cardId);
  cards.importCard({ ...snapshot, documents: { ...snapshot.documents, design: TEMPLATES.lace } });
  await Promise.all([loadDesign(), cards.loadDocument(cardId, INK_DOCUMENT)]);

  editor.undoEdit();

  expect(await loadDesign()).toEqual(TEMPLATES.lace);
});
