import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from './colors';

export type Appearance = ColorScheme | 'system';

export const useAppearanceStore = create<{ appearance: Appearance }>()(
  persist((): { appearance: Appearance } => ({ appearance: 'dark' }), {
    name: 'wickline.appearance',
    storage: createJSONStorage(() => AsyncStorage),
    // Start-up awaits the hydration, so the first frame has the chosen theme.
    skipHydration: true,
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
