import type { SourceReference } from '@shanko/domain';
import { router } from 'expo-router';

export function openSyncStatus(): void {
  router.navigate('/sync-status');
}

export function openSource({ sourceType, sourceId }: SourceReference): void {
  router.push({ pathname: `/${sourceType}/[id]`, params: { id: sourceId } });
}
