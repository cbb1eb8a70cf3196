/**
 * Splits items, in order, into chunks whose total size is at most maxSize. An item that is larger
 * than maxSize gets a chunk of its own.
 */
export function splitChunks<Item>(
  items: readonly Item[],
  maxSize: number,
  getSize: (item: Item) => number = () => 1,
): Item[][] {
  const chunks: Item[][] = [];
  let chunkSize = Infinity;
  for (const item of items) {
    const itemSize = getSize(item);
    if (chunkSize + itemSize > maxSize) {
      chunks.push([]);
      chunkSize = 0;
    }
    chunks[chunks.length - 1].push(item);
    chunkSize += itemSize;
  }
  return chunks;
}
