import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_WINDOW_HEIGHT = 480;

/** True while the keyboard leaves room for little more than one field, as on a phone in landscape. */
export function useIsViewportShort(): boolean {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible && height < MIN_WINDOW_HEIGHT;
}
