import { sumIncomeByStatus } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MhvProfile } from '../../services/mhvs/mhv-profile';
import { IncomeRow } from '../income/IncomeRow';
import { ListCard, SectionHeader } from '../ui';

interface DisapprovalListProps {
  profile: MhvProfile;
  onSeeAll: () => void;
}

export function DisapprovalList({ profile, onSeeAll }: DisapprovalListProps): ReactElement | null {
  const { t } = useTranslation(['mhvs', 'common']);
  const { disapprovedEntries, incomeGroups } = profile;
  if (disapprovedEntries.length === 0) return null;

  const { entryCount } = sumIncomeByStatus(incomeGroups).disapproved;
  const seeAllAction = { label: t('common:seeAll', { totalCount: entryCount }), onPress: onSeeAll };
  return (
    <>
      <SectionHeader
        title={t('disapprovals')}
        action={entryCount > disapprovedEntries.length ? seeAllAction : undefined}
      />
      <ListCard>
        {disapprovedEntries.map((entry) => (
          <IncomeRow key={entry.id} entry={entry} titleField="sourceTitle" />
        ))}
      </ListCard>
    </>
  );
}
