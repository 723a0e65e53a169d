import { decodeJson } from '../lib/database/json';

/** The part of AsyncStorage that the services use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export async function readJsonItem<T>(storage: KeyValueStorage, key: string): Promise<T | null> {
  const text = await storage.getItem(key);
  return text === null ? null : decodeJson<T>(text);
}
