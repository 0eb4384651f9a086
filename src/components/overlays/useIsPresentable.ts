import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** How long iOS may take to dismiss a modal that is not animated. */
export const DISMISSAL_DURATION_MS = 100;

/** The number of modals that were unmounted in this turn of the event loop. */
let dismissalCount = 0;

/**
 * Whether a newly mounted modal can be shown. iOS drops one that is presented while another is being
 * dismissed, as when a menu item opens a dialog (react-native issue 48611), so that one waits.
 */
export function useIsPresentable(): boolean {
  const [isPresentable, setIsPresentable] = useState(Platform.OS !== 'ios');

  useLayoutEffect(() => {
    const present = () => setIsPresentable(true);
    const timer = dismissalCount > 0 ? setTimeout(present, DISMISSAL_DURATION_MS) : undefined;
    if (timer === undefined) present();

    return () => {
      clearTimeout(timer);
      dismissalCount += 1;
      setTimeout(() => (dismissalCount -= 1));
    };
  }, []);

  return isPresentable;
}
