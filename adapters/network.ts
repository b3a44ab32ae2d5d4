import { addNetworkStateListener } from 'expo-network';

import type { Network } from '@/lib/ports/background';

export const network: Network = {
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
