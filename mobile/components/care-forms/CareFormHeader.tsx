import type { Patient } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftStatus } from '../../hooks/useDraft';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Icon, ScreenHeader, StatusPill } from '../ui';

const DRAFT_APPEARANCE = {
  kept: { tone: 'neutral', icon: 'save' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface CareFormHeaderProps {
  title: string;
  patient: Patient;
  draftStatus: DraftStatus;
}

export function CareFormHeader({ title, patient, draftStatus }: CareFormHeaderProps): ReactElement {
  const { t } = useTranslation();
  const age = useFormat().formatAge(patient.ageYears);
  return (
    <ScreenHeader
      title={title}
      subtitle={[patient.name, age, t(`sex.${patient.sex}`)].join(' · ')}
      right={<DraftIndicator status={draftStatus} />}
    />
  );
}

function DraftIndicator({ status }: { status: DraftStatus }): ReactElement | null {
  const { t } = useTranslation('careForms');
  const isNarrow = useIsNarrowScreen();
  if (status === 'none') return null;

  // A pill that wraps under the title would move the form at the first keystroke.
  if (status === 'kept' && isNarrow) {
    return (
      <View accessible role="img" aria-label={t('draft.kept')}>
        <Icon name={DRAFT_APPEARANCE.kept.icon} size={18} tone="neutral" />
      </View>
    );
  }
  return <StatusPill isOnPage {...DRAFT_APPEARANCE[status]} label={t(`draft.${status}`)} />;
}
