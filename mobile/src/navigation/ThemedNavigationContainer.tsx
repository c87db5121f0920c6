import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';

import { useTheme } from '@/theme';

import { hideSplashScreen } from './hideSplashScreen';
import { navigationRef, type RootStackParamList } from './routes';

type ContainerProps = PropsWithChildren<{ linking: LinkingOptions<RootStackParamList> }>;

const DOCUMENT_TITLE = { formatter: () => 'Wickline' };

export function ThemedNavigationContainer({ linking, children }: ContainerProps) {
  const { colors, colorScheme } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.selection,
        background: colors.background,
        card: colors.panel,
        text: colors.textPrimary,
        border: colors.divider,
        notification: colors.selection,
      },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      // On a phone the container renders nothing until it has read the launch URL.
      onReady={hideSplashScreen}
    >
      {children}
    </NavigationContainer>
  );
}
