import fc from 'fast-check';

import { createSyncedPhones, getCards, getSourceTexts, syncApps } from '../../../test/accounts';
import { addCard, createTestApp } from '../../../test/renderApp';

const PARAMETERS = { seed: 20260309, numRuns: 60 };

const phoneIndexes = fc.constantFrom(0, 1);
const routes = fc.constantFrom(
  'GET /cards',
  'GET /cards/:id',
  'PUT /cards/:id',
  'DELETE /cards/:id',
);

function createSteps(types) {
  const simpleSteps = fc.record({
    type: fc.constantFrom(...types),
    phoneIndex: phoneIndexes,
    cardIndex: fc.nat(3),
    clockOffsetMs: fc.constantFrom(0, 0, 60_000, -86_400_000),
  });
  const steps = fc.oneof(
    { weight: 4, arbitrary: simpleSteps },
    { weight: 3, arbitrary: fc.record({ type: fc.constant('sync'), phoneIndex: phoneIndexes }) },
    {
      weight: 3,
      arbitrary: fc.record({
        type: fc.constantFrom('restart', 'dropResponse', 'changeDuringSync', 'syncBothPhones'),
        phoneIndex: phoneIndexes,
        route: routes,
        nestedStep: simpleSteps,
      }),
    },
  );
  return fc.array(steps, { minLength: 5, maxLength: 30, size: 'max' });
}

/**
 * Runs steps on two phones, then syncs without faults. Each edit appends a unique token to a card's
 * text, so a token that is in no card is an edit that was deleted or lost.
 */
async function runSteps(steps) {
  const { server, first, second } = await createSyncedPhones();
  const phones = [first, second];
  const writtenTokens = ['Original'];
  const deletedTokens = new Set();

  function createToken() {
    writtenTokens.push(`edit${writtenTokens.length}`);
    return writtenTokens.at(-1);
  }

  async function runStep({ type, phoneIndex, cardIndex, clockOffsetMs = 0, route, nestedStep }) {
    const phone = phones[phoneIndex];
    const cards = getCards(phone).sort((a, b) => a.sourceText.localeCompare(b.sourceText));
    const card = cards[cardIndex % cards.length];
    phone.services.clock.advanceTime(clockOffsetMs);

    if (type === 'create') addCard(phone, { sourceText: createToken() });
    if (type === 'edit' && card) {
      phone.cards.updateCard(card.id, { sourceText: `${card.sourceText} ${createToken()}` });
    }
    if (type === 'delete' && card) {
      card.sourceText.split(' ').forEach((token) => deletedTokens.add(token));
      phone.cards.deleteCard(card.id);
    }
    if (type === 'restart') {
      await phone.persistence.flushWrites();
      phones[phoneIndex] = await createTestApp(phone.services);
    }

    const faults = {
      sync: () => {},
      dropResponse: () => server.dropNextResponse(route),
      changeDuringSync: () => server.runDuringNextRequest(route, () => runStep(nestedStep)),
      syncBothPhones: () =>
        server.runDuringNextRequest(route, () => syncApps(phones[1 - phoneIndex])),
    };
    if (type in faults) {
      faults[type]();
      await syncApps(phone);
      server.clearInterceptors();
    }
  }

  for (const step of steps) await runStep(step);
  await syncApps(...phones, ...phones);
  const remainingTokens = getSourceTexts(phones[0]).flatMap((text) => text.split(' '));
  const expectedTokens = writtenTokens.filter((token) => !deletedTokens.has(token));
  return { phones, remainingTokens, expectedTokens };
}

// Card ids decide the order of the server's list, so they must not be random either.
function assertProperty(stepTypes, assertOutcome) {
  const property = fc.asyncProperty(createSteps(stepTypes), async (steps) => {
    let uuidCount = 0;
    jest.spyOn(crypto, 'randomUUID').mockImplementation(() => {
      uuidCount += 1;
      return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
    });
    assertOutcome(await runSteps(steps));
  });
  return fc.assert(property, PARAMETERS);
}

it('loses no edit that the user did not delete', () =>
  assertProperty(['create', 'edit', 'edit', 'delete'], ({ remainingTokens, expectedTokens }) => {
    expect(remainingTokens).toEqual(expect.arrayContaining(expectedTokens));
  }));

it('neither returns a deleted card nor duplicates a card, when no edit competes', () =>
  assertProperty(['create', 'delete'], ({ remainingTokens, expectedTokens }) => {
    expect(remainingTokens.sort()).toEqual(expectedTokens.sort());
  }));

it('ends with the same cards on both phones', () =>
  assertProperty(['create', 'edit', 'edit', 'delete'], ({ phones: [first, second] }) => {
    expect(new Set(getCards(first))).toEqual(new Set(getCards(second)));
  }));
