import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { Profile } from '@/lib/db/schema/profiles';

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  invariant(profile, 'useProfile requires a ProfileContext provider');
  return profile;
}
