import { invariant } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type Profile, profiles } from '@/lib/db/schema/profiles';

/** The server creates the profile, so it exists once the first sync has completed. */
export async function getProfile(db: Db): Promise<Profile> {
  const profile = await db.select().from(profiles).get();
  invariant(profile, 'profiles has no row; the first sync has not completed');
  return profile;
}
