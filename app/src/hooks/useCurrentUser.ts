import type { User } from '@ankpath/core/contract/users';
import { useState } from 'react';
import { useSessionStore } from '../store/sessionStore';

/** For screens that exist only while someone is signed in. */
export function useCurrentUser(): User {
  const currentUser = useSessionStore(state => state.session?.user);
  // A screen can render once more after sign-out, before the navigator unmounts it.
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;
  if (!user) {
    throw new Error('useCurrentUser was called without a session');
  }
  return user;
}
