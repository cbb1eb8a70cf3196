import { memoize } from './memoize';

function getComputedKeys(maxSize: number, keys: string[]): string[] {
  const computedKeys: string[] = [];
  const getValue = memoize(maxSize, (key) => computedKeys.push(key));
  keys.forEach(getValue);
  return computedKeys;
}

describe('memoize', () => {
  it('computes a repeated key once', () => {
    expect(getComputedKeys(2, ['a', 'b', 'a'])).toEqual(['a', 'b']);
  });

  it('evicts the oldest key at maxSize', () => {
    expect(getComputedKeys(2, ['a', 'b', 'c', 'b', 'a'])).toEqual(['a', 'b', 'c', 'a']);
  });
});
