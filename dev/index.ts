/* eslint-disable @typescript-eslint/no-require-imports -- native modules throw on import in a browser */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./preview-entry');
else require('./phone-entry');
