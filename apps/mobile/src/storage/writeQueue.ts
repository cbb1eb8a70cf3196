type Write = () => Promise<void>;

export interface WriteQueue {
  /** Schedules write at once. It replaces the pending write of the same target. */
  enqueueWrite(target: string, write: Write): void;
  cancelWrites(targetPrefix: string): void;
  /** Attempts every pending write. Returns false if one failed; failed writes stay pending. */
  flushWrites(): Promise<boolean>;
}

/** Creates a queue that runs writes one at a time, in the order of their first enqueueing. */
export function createWriteQueue(onFlushed: (succeeded: boolean) => void): WriteQueue {
  const pendingWrites = new Map<string, Write>();
  let latestFlush = Promise.resolve(true);

  async function runPendingWrites(): Promise<boolean> {
    let succeeded = true;
    for (const [target, write] of pendingWrites) {
      try {
        await write();
        // A write that was enqueued meanwhile stays pending for the flush that it scheduled.
        if (pendingWrites.get(target) === write) pendingWrites.delete(target);
      } catch {
        succeeded = false;
      }
    }
    onFlushed(succeeded);
    return succeeded;
  }

  function flushWrites(): Promise<boolean> {
    latestFlush = latestFlush.then(runPendingWrites);
    return latestFlush;
  }

  return {
    flushWrites,
    enqueueWrite(target, write) {
      pendingWrites.set(target, write);
      void flushWrites();
    },
    cancelWrites(targetPrefix) {
      for (const target of pendingWrites.keys()) {
        if (target.startsWith(targetPrefix)) pendingWrites.delete(target);
      }
    },
  };
}
