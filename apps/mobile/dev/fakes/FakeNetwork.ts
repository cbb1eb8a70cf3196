import { ListenerSet } from './ListenerSet';
import type { Network } from '../../src/services/network';

export class FakeNetwork implements Network {
  isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  isOnline = async (): Promise<boolean> => this.isConnected;

  subscribe = (listener: (isOnline: boolean) => void): (() => void) =>
    this.listeners.addListener(listener);

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.notifyListeners(isOnline);
  }
}
