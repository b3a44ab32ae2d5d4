import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { Dependencies } from '@/hooks/use-dependencies';
import { APP_URL } from '@/lib/links/deep-links';

export const deepLinks: Dependencies['deepLinks'] = {
  enabled: true,
  prefixes: [APP_URL],
  // React Navigation's default times out after 150 ms. It also misses the link that restarts a
  // killed Android process, because React Native drops an intent that arrives before its runtime.
  getInitialURL: getLinkingURL,
  subscribe(listener) {
    // expo-linking keeps the latest link, and the next mount must not open it again.
    clearInitialURL();
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
