import { router } from 'expo-router';

export function openReferral(id: string): void {
  router.navigate({ pathname: '/referral/[id]', params: { id } });
}

export function openServeForm(id: string): void {
  router.navigate({ pathname: '/referral/[id]/serve', params: { id } });
}

export function openEscalateForm(id: string): void {
  router.navigate({ pathname: '/referral/[id]/escalate', params: { id } });
}

export function openSlip(id: string): void {
  router.navigate({ pathname: '/referral/[id]/slip', params: { id } });
}
