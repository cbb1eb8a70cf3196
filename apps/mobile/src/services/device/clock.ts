import type { Clock } from '../clock';

export const deviceClock: Clock = { getNow: () => new Date() };
