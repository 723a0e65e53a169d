import type { ReactElement } from 'react';

import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import { SignInForm } from '../../components/auth/SignInForm';
import { Screen } from '../../components/ui';

export default function SignInScreen(): ReactElement {
  return (
    <Screen header={<LanguageSwitch />}>
      <SignInForm />
    </Screen>
  );
}
