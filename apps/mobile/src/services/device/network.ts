import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { Network } from '../network';
import { skipRepeatedValues } from './skipRepeatedValues';

/** Android sets isConnected to false for a transport it cannot classify, which may still work. */
function hasConnection(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const deviceNetwork: Network = {
  isOnline: async () => hasConnection(await getNetworkStateAsync()),

  subscribe(listener) {
    // Android also emits an event when only the signal strength or bandwidth changes.
    const notifyListener = skipRepeatedValues(listener);
    const subscription = addNetworkStateListener((state) => notifyListener(hasConnection(state)));
    return () => subscription.remove();
  },
};
