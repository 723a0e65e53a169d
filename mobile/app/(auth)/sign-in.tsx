import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Brand } from '../../components/auth/Brand';
import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import { SignedOutNotice } from '../../components/auth/SignedOutNotice';
import { SignInForm } from '../../components/auth/SignInForm';
import { Screen } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';

export default function SignInScreen(): ReactElement {
  const { lastSignOut, signIn } = useSession();
  const [hasFailed, setHasFailed] = useState(false);
  const signInMutation = useMutation({ mutationFn: signIn, onError: () => setHasFailed(true) });
  return (
    <Screen header={<LanguageSwitch />}>
      <Brand isCompact={lastSignOut !== null || hasFailed} />
      <SignedOutNotice />
      <SignInForm signIn={signInMutation} />
    </Screen>
  );
}
