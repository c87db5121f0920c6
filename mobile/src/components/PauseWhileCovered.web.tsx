import { useIsFocused } from '@react-navigation/native';
import { Activity, type PropsWithChildren } from 'react';

/**
 * On the web a covered screen has `display: none`. A FlashList that updates there measures every
 * row as 0 high and loses its scroll position, so its updates wait until the screen is shown.
 */
export function PauseWhileCovered({ children }: PropsWithChildren) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
