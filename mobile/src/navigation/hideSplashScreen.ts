import * as SplashScreen from 'expo-splash-screen';

/** Waits for the next frame, because a list renders its rows only after it has measured itself. */
export function hideSplashScreen(): void {
  requestAnimationFrame(() => SplashScreen.hide());
}
