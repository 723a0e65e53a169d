import { isValidationCode } from '@shanko/domain';
import { useTranslation } from 'react-i18next';

/** Translates a form field's error, whose message is one of the domain's validation codes. */
export function useValidationMessage(error: { message?: string } | undefined): string | undefined {
  const { t } = useTranslation();
  if (!error) return undefined;
  const code = error.message ?? '';
  return isValidationCode(code) ? t(`validation.${code}`) : t('validation.invalid');
}
