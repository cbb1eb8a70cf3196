import { createI18n } from './i18n';

it('isolates a name inside a right-to-left sentence', () => {
  const title = createI18n('ar').t('cards:titlesWithRecipient.birthday', { recipient: 'J-Hope!' });

  expect(title).toContain('\u2068J-Hope!\u2069');
});

it('does not isolate the numbers of a right-to-left fraction', () => {
  expect(createI18n('fa').t('practice:progressShort', { completed: 1, total: 28 })).toBe('۱/۲۸');
});

it('inserts a name as typed in a left-to-right sentence', () => {
  const recipient = '<b>A&B</b> {{count}} $t(common:back) $&';

  const title = createI18n('en').t('cards:titlesWithRecipient.other', { recipient });

  expect(title).toBe(`Card for ${recipient}`);
});

it("formats numbers in the language's digits", () => {
  expect(createI18n('bn').t('characterCount', { length: 80, limit: 500 })).toBe('৮০ / ৫০০');
});

it('holds the texts of its own language only', () => {
  expect(Object.keys(createI18n('ja').store.data)).toEqual(['ja']);
});
