import {
  SESSION_DURATION_DAYS,
  type Clinic,
  type Provider,
  type SignInRequest,
  type Timestamp,
} from '@shanko/domain';
import { millisecondsInDay } from 'date-fns/constants';

import type { LocalDatabase } from '../lib/database/schema';
import type { ClinicContext, Dependencies } from './dependencies';
import { readJsonItem, type KeyValueStorage } from './key-value-storage';
import { upsertRecords } from './store/records';

const STORAGE_KEY = 'shanko.auth';
const EXPIRY_WARNING_DAYS = 7;

export interface Session {
  token: string;
  provider: Provider;
  clinic: Clinic;
  signedInAt: Timestamp;
}

export type SignOutReason = 'requested' | 'expired' | 'unauthorized' | 'forbidden';

export interface AuthState {
  session: Session | null;
  /** Null while signed in and before the first sign-in. */
  lastSignOut: { reason: SignOutReason; clinicId: string } | null;
}

export function createSignedOutState(session: Session, reason: SignOutReason): AuthState {
  return { session: null, lastSignOut: { reason, clinicId: session.clinic.id } };
}

async function saveAuthState(storage: KeyValueStorage, state: AuthState): Promise<AuthState> {
  await storage.setItem(STORAGE_KEY, JSON.stringify(state));
  return state;
}

export async function loadAuthState(storage: KeyValueStorage): Promise<AuthState> {
  const state = await readJsonItem<AuthState>(storage, STORAGE_KEY);
  return state ?? { session: null, lastSignOut: null };
}

/** Rounded up, so that it is 0 or less exactly when the session has expired. */
export function countRemainingSessionDays(session: Session, now: Timestamp): number {
  const elapsedDays = (Date.parse(now) - Date.parse(session.signedInAt)) / millisecondsInDay;
  return Math.ceil(SESSION_DURATION_DAYS - elapsedDays);
}

export function isSessionExpiringSoon(session: Session, now: Timestamp): boolean {
  return countRemainingSessionDays(session, now) <= EXPIRY_WARNING_DAYS;
}

/** Expiry is never stored, so correcting a wrong date restores the session. */
export function isSessionExpired(session: Session, now: Timestamp): boolean {
  return countRemainingSessionDays(session, now) <= 0;
}

export async function signIn(
  { api, clock, storage, openClinicDatabase }: Dependencies,
  credentials: SignInRequest,
): Promise<AuthState> {
  const { token, provider, clinic, mhvs, serverTime } = await api.signIn(credentials);
  await clock.recordServerTime(serverTime);
  await upsertRecords(await openClinicDatabase(clinic.id), { clinics: [clinic], mhvs });
  const session = { token, provider, clinic, signedInAt: serverTime };
  return saveAuthState(storage, { session, lastSignOut: null });
}

/** Works offline. The clinic's records, unsent changes and drafts stay on the phone. */
export async function signOut(
  { api, storage }: Dependencies,
  session: Session,
  reason: SignOutReason,
): Promise<AuthState> {
  const state = await saveAuthState(storage, createSignedOutState(session, reason));
  // A failed revocation is harmless: the only copy of the token has just been deleted.
  if (reason === 'requested') api.signOut(session.token).catch(() => {});
  return state;
}

export function createClinicContext(
  dependencies: Dependencies,
  { token, provider, clinic }: Session,
  database: LocalDatabase,
): ClinicContext {
  return { ...dependencies, database, clinicId: clinic.id, providerId: provider.id, token };
}
