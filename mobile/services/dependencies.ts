import type { LocalDatabase } from '../lib/database/schema';
import type { Api } from '../lib/http/api';
import type { RealtimeConnection } from '../lib/http/realtime';
import type { Clock } from './clock';
import type { KeyValueStorage } from './key-value-storage';

/** Everything that the services need from the device and the network. */
export interface Dependencies {
  api: Api;
  clock: Clock;
  storage: KeyValueStorage;
  openClinicDatabase(clinicId: string): Promise<LocalDatabase>;
  connectRealtime(token: string): RealtimeConnection;
  generateId(): string;
  isOnline(): boolean;
}

/** What the services of a signed-in provider work with. */
export interface ClinicContext extends Dependencies {
  database: LocalDatabase;
  clinicId: string;
  providerId: string;
  token: string;
}
