import { parseCodeInput, parseEmailAddress } from './signInInput';

describe('parseEmailAddress', () => {
  it.each([
    ' Fan@Example.com ',
    'ｆａｎ＠ｅｘａｍｐｌｅ。ｃｏｍ',
    '\u200Ffan@example.com\u200E\n',
    'Mia <fan@example.com>',
    'mailto:fan@example.com',
    'fan @example. com',
    'fan@example.com. ',
    'fan@example.com,',
  ])('normalizes %j', (text) => {
    expect(parseEmailAddress(text)).toBe('fan@example.com');
  });

  it.each(['', 'fan', 'fan@example', 'fan@example..com', 'f an@example.com', 'a@b.com,c@d.com'])(
    'refuses %j',
    (text) => {
      expect(parseEmailAddress(text)).toBeNull();
    },
  );
});

describe('parseCodeInput', () => {
  it.each([
    '012 789',
    '012-789',
    '０１２　７８９',
    '\u200F٠١٢٧٨٩',
    '۰۱۲۷۸۹',
    '०१२७८९',
    '০১২৭৮৯',
    '๐๑๒๗๘๙',
    'For 10 minutes, your code is 012789.',
  ])('reads the code in %j', (text) => {
    expect(parseCodeInput(text, '')).toBe('012789');
  });

  it('replaces typed digits with a pasted code', () => {
    expect(parseCodeInput('01012789', '01')).toBe('012789');
  });

  it('ignores a seventh digit', () => {
    expect(parseCodeInput('0127895', '012789')).toBe('012789');
  });

  it('removes a deleted digit', () => {
    expect(parseCodeInput('01', '012')).toBe('01');
  });
});
