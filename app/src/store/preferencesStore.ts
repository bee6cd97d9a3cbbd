import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '../i18n';
import { durableStorage } from '../services/storage';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface Preferences {
  appearance: Appearance;
  /** Null follows the device's language. */
  language: Language | null;
  /** Multiplies the size of a question's text in the player, practice and Review. */
  questionTextScale: number;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', language: null, questionTextScale: 1 }), {
    name: 'preferences',
    storage: createJSONStorage(() => durableStorage),
    skipHydration: true,
  }),
);

export function setAppearance(appearance: Appearance): void {
  usePreferencesStore.setState({ appearance });
}

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({ language });
}

export function setQuestionTextScale(questionTextScale: number): void {
  usePreferencesStore.setState({ questionTextScale });
}
