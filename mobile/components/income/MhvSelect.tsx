import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectory } from '../../hooks/useDirectory';
import { Select } from '../ui';

// No MHV has an empty id.
const ALL_MHVS = '';

interface MhvSelectProps {
  /** Undefined stands for every MHV. */
  mhvId: string | undefined;
  onChange: (mhvId: string | undefined) => void;
}

export function MhvSelect({ mhvId, onChange }: MhvSelectProps): ReactElement {
  const { t } = useTranslation('income');
  const mhvs = useDirectory().data?.mhvs ?? [];
  const options = mhvs.map(({ id, name, active }) => ({
    value: id,
    label: active ? name : t('filter.inactiveMhv', { name }),
  }));
  return (
    <Select
      icon="user"
      label={t('filter.mhv')}
      options={[{ value: ALL_MHVS, label: t('filter.allMhvs') }, ...options]}
      value={mhvId ?? ALL_MHVS}
      onChange={(value) => onChange(value === ALL_MHVS ? undefined : value)}
    />
  );
}
