import { useDeferredValue, type ReactNode } from 'react';

/**
 * For sections below the first screenful. They mount in a later, interruptible render, so that the
 * top of the screen appears sooner.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
