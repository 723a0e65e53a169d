import { createFormatter, type Formatter } from '../lib/format';
import { useLanguageStore } from '../stores/language-store';

const FORMATTERS = { bn: createFormatter('bn'), en: createFormatter('en') };

export function useFormat(): Formatter {
  return useLanguageStore((state) => FORMATTERS[state.language]);
}
