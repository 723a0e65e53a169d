import type { SignInRequest } from '@shanko/domain';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';

import { subscribeToForeground } from '../lib/platform/foreground';
import { subscribeToNetwork } from '../lib/platform/network';
import { getServerUrl } from '../lib/platform/server-url';
import type { Clock } from '../services/clock';
import type { Dependencies } from '../services/dependencies';
import {
  createSignedOutState,
  isSessionExpired,
  loadAuthState,
  signIn,
  signOut,
  type AuthState,
  type SignOutReason,
} from '../services/session';
import { setOnlineState } from '../stores/sync-store';
import { refreshTimeStore, useTimeStore } from '../stores/time-store';
import { createDeviceDependencies } from './device-dependencies';

const TIME_REFRESH_INTERVAL_MS = 30_000;

export interface Startup {
  dependencies: Dependencies;
  authState: AuthState;
}

interface SessionContextValue extends AuthState {
  dependencies: Dependencies;
  /** Also renews the current session. */
  signIn(credentials: SignInRequest): Promise<void>;
  signOut(reason: SignOutReason): Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

async function loadStartup(): Promise<Startup> {
  const dependencies = await createDeviceDependencies();
  refreshTimeStore(dependencies.clock);
  const authState = await loadAuthState(dependencies.storage);
  if (authState.session) {
    // Opens while the fonts load. ClinicGate asks for the same connection and shows any failure.
    dependencies.openClinicDatabase(authState.session.clinic.id).catch(() => undefined);
  }
  return { dependencies, authState };
}

export const STARTUP_QUERY = queryOptions({ queryKey: ['startup'], queryFn: loadStartup });

function useDeviceSubscriptions(clock: Clock): void {
  useEffect(() => {
    const timer = setInterval(() => refreshTimeStore(clock), TIME_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  useEffect(() => subscribeToForeground(() => refreshTimeStore(clock)), [clock]);
  useEffect(() => subscribeToNetwork(getServerUrl(), setOnlineState), []);
}

interface SessionProviderProps {
  startup: Startup;
  children: ReactNode;
}

export function SessionProvider({ startup, children }: SessionProviderProps): ReactNode {
  const { dependencies } = startup;
  const [storedState, setStoredState] = useState(startup.authState);
  const { session } = storedState;
  const isExpired = useTimeStore(({ now }) => session !== null && isSessionExpired(session, now));
  useDeviceSubscriptions(dependencies.clock);

  const value = useMemo<SessionContextValue>(
    () => ({
      ...(session && isExpired ? createSignedOutState(session, 'expired') : storedState),
      dependencies,
      async signIn(credentials) {
        const signedInState = await signIn(dependencies, credentials);
        refreshTimeStore(dependencies.clock);
        setStoredState(signedInState);
      },
      async signOut(reason) {
        if (!session) return;
        try {
          setStoredState(await signOut(dependencies, session, reason));
        } catch (storageError) {
          // A restart would undo this sign-out, so the provider must see that it failed.
          if (reason === 'requested') throw storageError;
          // The server refuses the stored token again at the first sync after a restart.
          setStoredState(createSignedOutState(session, reason));
        }
      },
    }),
    [dependencies, isExpired, session, storedState],
  );

  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  const value = use(SessionContext);
  if (!value) throw new Error('useSession was called outside SessionProvider.');
  return value;
}
