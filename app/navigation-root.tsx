import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useMemo, useState } from 'react';

import { COLORS, type ThemeColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useStartup } from '@/hooks/use-startup';

import { LinkHandler } from './link-handler';
import { RootNavigator } from './root-navigator';

function createNavigationTheme(colors: ThemeColors): Theme {
  const { background, card, text, border, accent, destructive } = colors;
  return {
    ...(colors === COLORS.dark ? DarkTheme : DefaultTheme),
    colors: { background, card, text, border, primary: accent, notification: destructive },
  };
}

/** Keeps the splash screen up until the stored snapshot can be shown. */
export function NavigationRoot(): ReactElement | null {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const hasStarted = useStartup();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  if (!hasStarted) return null;

  function showApp(): void {
    setIsNavigationReady(true);
    SplashScreen.hide();
  }

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={showApp}>
      <RootNavigator />
      {isNavigationReady && <LinkHandler />}
    </NavigationContainer>
  );
}
