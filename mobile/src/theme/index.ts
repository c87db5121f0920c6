export * from './appearanceStore';
export * from './colors';
export * from './layout';
export * from './ThemeProvider';
export * from './typography';
export * from './useIsNarrowWindow';
