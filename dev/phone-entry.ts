import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceDependencies } from '@/adapters';
import { registerApp } from '@/app/register-app';

import { buildDevApiUrl } from './api-url';
import { FakeAuthBrowser } from './fakes/fake-auth-browser';
import { EXAMPLE_LEGAL_URLS, FakeBilling } from './fakes/fake-billing';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const apiUrl = buildDevApiUrl(metroUrl.hostname);

// On a phone, only what needs an external account is replaced.
registerApp({
  ...createDeviceDependencies(apiUrl),
  authBrowser: new FakeAuthBrowser(),
  billing: new FakeBilling(Platform.OS === 'ios' ? 'app_store' : 'play_store'),
  googleDriveUrl: `${apiUrl}/dev/google`,
  googlePeopleUrl: `${apiUrl}/dev/google/people`,
  legalUrls: EXAMPLE_LEGAL_URLS,
});
