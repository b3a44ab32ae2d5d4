import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { Network } from '@/lib/ports/background';

export const network: Network = {
  async isOnWifi() {
    const { type } = await getNetworkStateAsync();
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  },
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
