import type { CodeRequest, PasswordRequest } from '@shanko/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '../contexts/SessionContext';
import { hasErrorCode } from '../lib/http/errors';

export function useRequestCode(): UseMutationResult<void, Error, CodeRequest> {
  const { api } = useSession().dependencies;
  return useMutation({ mutationFn: (request) => api.requestCode(request) });
}

/** Sets the password with a code, then signs in with it. */
export function useSetPassword(): UseMutationResult<void, Error, PasswordRequest> {
  const { dependencies, signIn } = useSession();
  const [wasInterrupted, setWasInterrupted] = useState(false);

  return useMutation({
    async mutationFn({ code, ...credentials }) {
      try {
        await dependencies.api.setPassword({ code, ...credentials });
      } catch (codeError) {
        if (!wasInterrupted || !hasErrorCode(codeError, 'invalid_code')) throw codeError;
        // The interrupted attempt may have set the password and consumed the code.
        return signIn(credentials).catch((signInError: unknown) => {
          throw hasErrorCode(signInError, 'invalid_credentials') ? codeError : signInError;
        });
      }
      return signIn(credentials);
    },
    onError(error) {
      if (!hasErrorCode(error, 'invalid_code')) setWasInterrupted(true);
    },
  });
}
