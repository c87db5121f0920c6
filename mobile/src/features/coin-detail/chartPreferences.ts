import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { CHART_OVERLAYS, CHART_PANES, type ChartOverlay, type ChartPane } from '@/chart';

interface ChartPreferences {
  overlays: readonly ChartOverlay[];
  panes: readonly ChartPane[];
}

export const useChartPreferences = create<ChartPreferences>()(
  persist(
    (): ChartPreferences => ({ overlays: ['ema20', 'ema50', 'bollinger'], panes: CHART_PANES }),
    {
      name: 'wickline.chart',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

/** Adds `name` to `selected` or removes it, keeping the order of `all`. */
function toggleName<Name>(all: readonly Name[], selected: readonly Name[], name: Name): Name[] {
  return all.filter((each) => selected.includes(each) !== (each === name));
}

export function toggleOverlay(overlay: ChartOverlay): void {
  useChartPreferences.setState(({ overlays }) => ({
    overlays: toggleName(CHART_OVERLAYS, overlays, overlay),
  }));
}

export function togglePane(pane: ChartPane): void {
  useChartPreferences.setState(({ panes }) => ({ panes: toggleName(CHART_PANES, panes, pane) }));
}
