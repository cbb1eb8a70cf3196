import type { Clock } from '../../src/services/clock';

/** A clock that moves only when told to. It starts at 10:00 local time on 9 March 2026. */
export class FakeClock implements Clock {
  private now = new Date(2026, 2, 9, 10);

  getNow = (): Date => new Date(this.now);

  setNow(now: Date | string): void {
    this.now = new Date(now);
  }

  advanceTime(durationMs: number): void {
    this.now = new Date(this.now.getTime() + durationMs);
  }
}
