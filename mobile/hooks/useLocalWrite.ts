import { useQueryClient } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';

import { useClinicServices } from '../contexts/ClinicServicesContext';
import { invalidateLocalQueries } from '../lib/query-client';
import type { ClinicContext } from '../services/dependencies';

export interface LocalWrite<Input, Result> {
  /** Calls made while a write is running are ignored. It never rejects: see `error`. */
  submit(input: Input, onSaved?: (result: Result) => void): Promise<void>;
  /** The last failure, or null. Show it with WriteErrorNotice. */
  error: unknown;
}

function playSavedHaptic(): void {
  // A device that cannot vibrate has still saved the record.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** Runs a service that writes to the phone's database, then refreshes the screen and syncs. */
export function useLocalWrite<Input, Result>(
  write: (context: ClinicContext, input: Input) => Promise<Result>,
): LocalWrite<Input, Result> {
  const { context, requestSync } = useClinicServices();
  const queryClient = useQueryClient();
  const [error, setError] = useState<unknown>(null);
  // A ref, because repeated taps can arrive before the next render.
  const isWritingRef = useRef(false);

  async function submit(input: Input, onSaved?: (result: Result) => void): Promise<void> {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    setError(null);
    try {
      const result = await write(context, input);
      playSavedHaptic();
      onSaved?.(result);
      // The screen reads first, since a sync would queue its statements ahead of them.
      await invalidateLocalQueries(queryClient);
      void requestSync('automatic');
    } catch (writeError) {
      setError(writeError);
    }
    isWritingRef.current = false;
  }

  return { submit, error };
}
