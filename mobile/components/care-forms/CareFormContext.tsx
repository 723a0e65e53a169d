import { createContext, use } from 'react';

import type { CareHistoryEntry } from '../../services/care/care-history';
import type { FieldScroller } from './field-scroller';

interface CareFormContextValue {
  history: CareHistoryEntry[];
  scroller: FieldScroller;
}

export const CareFormContext = createContext<CareFormContextValue | null>(null);

export function useCareFormContext(): CareFormContextValue {
  const value = use(CareFormContext);
  if (!value) throw new Error('useCareFormContext was called outside CareFormScreen.');
  return value;
}
