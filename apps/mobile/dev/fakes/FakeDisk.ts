/** The capacity control and write counters that the storage fakes share. */
export class FakeDisk {
  writeCount = 0;
  writtenByteCount = 0;
  private isFull = false;

  /** While isFull is true, every write rejects. Reads and removals still succeed. */
  setFull(isFull: boolean): void {
    this.isFull = isFull;
  }

  protected recordWrite(byteCount: number): void {
    if (this.isFull) throw new Error('Write failed: storage is full');
    this.writeCount += 1;
    this.writtenByteCount += byteCount;
  }
}
