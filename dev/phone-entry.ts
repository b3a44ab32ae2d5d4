import Constants from 'expo-constants';

import { createDeviceDependencies } from '@/adapters';
import { registerApp } from '@/app/register-app';

import { buildDevApiUrl } from './api-url';
import { FakeAuthBrowser } from './fakes/fake-auth-browser';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const apiUrl = buildDevApiUrl(metroUrl.hostname);

// On a phone, only what needs an external account is replaced.
registerApp({
  ...createDeviceDependencies(apiUrl),
  authBrowser: new FakeAuthBrowser(),
  googleDriveUrl: `${apiUrl}/dev/google`,
});
