import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenCareForm } from '../../hooks/useOpenCareForm';
import type { CareFormSetup } from '../../services/care/open-care-form';
import type { DraftEntity } from '../../services/store/drafts';
import { RecordNotFound } from '../sync/RecordNotFound';
import { EmptyState, QueryBoundary, Screen, ScreenHeader } from '../ui';
import { returnToReferral } from './navigation';

interface CareFormGateProps<Entity extends DraftEntity> {
  entity: Entity;
  children: (setup: CareFormSetup<Entity>) => ReactElement;
}

/** Shows the form if the route's referral allows its step, and otherwise says why not. */
export function CareFormGate<Entity extends DraftEntity>({
  entity,
  children,
}: CareFormGateProps<Entity>): ReactElement {
  const { t } = useTranslation('careForms');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, isError, refetch } = useOpenCareForm(entity, id);
  if (data && 'setup' in data) return children(data.setup);

  const titleKey: `${DraftEntity}.title` = `${entity}.title`;
  return (
    <Screen header={<ScreenHeader title={t(titleKey)} />}>
      <QueryBoundary query={{ data, isError, refetch }}>
        {({ blockReason }) =>
          blockReason === 'missing' ? (
            <RecordNotFound recordType="referral" />
          ) : (
            <EmptyState
              icon="lock"
              tone="neutral"
              title={t(`blocked.${blockReason}.title`)}
              text={t(`blocked.${blockReason}.text`)}
              action={{ label: t('openReferral'), onPress: () => returnToReferral(id) }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
