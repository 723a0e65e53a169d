import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { i18n } from '../i18n';
import { DEFAULT_LANGUAGE, type Language } from '../i18n/languages';

interface LanguageState {
  language: Language;
  setLanguage: (language: Language) => void;
}

export const useLanguageStore = create<LanguageState>()(
  persist(
    (set) => ({
      language: DEFAULT_LANGUAGE,
      setLanguage: (language) => set({ language }),
    }),
    { name: 'language', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

useLanguageStore.subscribe(({ language }) => void i18n.changeLanguage(language));

/** Never rejects: if the storage cannot be read, the default language stays. */
export async function restoreLanguage(): Promise<void> {
  await useLanguageStore.persist.rehydrate();
}
