import type { Patient } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftStatus } from '../../hooks/useDraft';
import { useFormat } from '../../hooks/useFormat';
import { ScreenHeader, StatusPill } from '../ui';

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
  const { t } = useTranslation(['careForms', 'common']);
  const age = useFormat().formatAge(patient.ageYears);
  return (
    <ScreenHeader
      title={title}
      subtitle={[patient.name, age, t(`common:sex.${patient.sex}`)].join(' · ')}
      right={
        draftStatus !== 'none' && (
          <StatusPill
            isOnPage
            {...DRAFT_APPEARANCE[draftStatus]}
            label={t(`draft.${draftStatus}`)}
          />
        )
      }
    />
  );
}
