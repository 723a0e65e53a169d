import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutCard } from '../../components/settings/AboutCard';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { ProviderCard } from '../../components/settings/ProviderCard';
import { SessionRow } from '../../components/settings/SessionRow';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { SyncStatusRow } from '../../components/settings/SyncStatusRow';
import { ListCard, Screen, ScreenHeader } from '../../components/ui';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ProviderCard />
      <ListCard>
        <LanguageRow />
        <SyncStatusRow />
        <SessionRow />
        <SignOutRow />
      </ListCard>
      <AboutCard />
    </Screen>
  );
}
