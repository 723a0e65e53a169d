import { findById } from '@shanko/domain';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../contexts/ClinicServicesContext';
import { useDirectory } from './useDirectory';

/** Returns a function that words who made a change: "by you" or by a colleague's name. */
export function useAuthorText(): (authorId: string) => string {
  const { t } = useTranslation('syncStatus');
  const { provider } = useClinicServices().session;
  const colleagues = useDirectory().data?.providers ?? [];
  return (authorId) => {
    if (authorId === provider.id) return t('author.self');
    const name = findById(colleagues, authorId)?.name;
    return name ? t('author.named', { name }) : t('author.unknown');
  };
}
