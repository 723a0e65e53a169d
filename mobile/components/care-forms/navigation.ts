import { router } from 'expo-router';

/** Goes back to the referral's detail screen, or opens it in place of the current screen. */
export function returnToReferral(id: string): void {
  router.dismissTo({ pathname: '/referral/[id]', params: { id } });
}
