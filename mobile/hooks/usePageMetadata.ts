import { useEffect } from 'react';

import { i18n } from '../i18n';
import { setPageMetadata } from '../lib/platform/browser-page';
import { useLanguageStore } from '../stores/language-store';

export function usePageMetadata(): void {
  const language = useLanguageStore((state) => state.language);
  useEffect(() => setPageMetadata(i18n.getFixedT(language)('appName'), language), [language]);
}
