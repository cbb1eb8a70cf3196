import { splitChunks } from './chunks';

it('splits items into chunks of at most maxSize', () => {
  expect(splitChunks([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
});

it('gives an oversized item a chunk of its own', () => {
  expect(splitChunks(['a', 'long', 'b', 'c'], 2, (text) => text.length)).toEqual([
    ['a'],
    ['long'],
    ['b', 'c'],
  ]);
});

it('returns no chunk for no items', () => {
  expect(splitChunks([], 2)).toEqual([]);
});
