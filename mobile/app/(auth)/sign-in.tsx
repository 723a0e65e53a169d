import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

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
  const scrollRef = useRef<ScrollView>(null);

  // On a small screen the error and the button can be below the visible area.
  useEffect(() => {
    if (signInMutation.error) scrollRef.current?.scrollToEnd();
  }, [signInMutation.error]);

  return (
    <Screen header={<LanguageSwitch />} scrollRef={scrollRef}>
      <Brand isCompact={lastSignOut !== null || hasFailed} />
      <SignedOutNotice />
      <SignInForm signIn={signInMutation} />
    </Screen>
  );
}
