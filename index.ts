import { invariant } from 'es-toolkit';
import Constants from 'expo-constants';

import { createDeviceDependencies } from '@/adapters';
import { registerApp } from '@/app/register-app';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
invariant(typeof apiUrl === 'string', 'API_URL was not set when the app was built');

registerApp(createDeviceDependencies(apiUrl));
