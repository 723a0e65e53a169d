import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '../sync/SyncBadge';
import { TabHeader } from '../ui';

export const InboxTitle = memo(function InboxTitle(): ReactElement {
  const { t } = useTranslation('inbox');
  return <TabHeader title={t('title')} right={<SyncBadge />} />;
});
