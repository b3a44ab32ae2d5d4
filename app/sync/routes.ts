import { SyncScreen } from './sync-screen';

export const syncRoutes = { Sync: SyncScreen };
