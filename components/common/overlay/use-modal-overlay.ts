import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  type Dispatch,
  type SetStateAction,
} from 'react';
import {BackHandler, Keyboard} from 'react-native';

/** Sets the number of open sheets and alerts. */
export const OverlayCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** While mounted, takes over Android's back button and hides the screens behind from TalkBack. */
export function useModalOverlay(onBackPress: () => void): void {
  const setOverlayCount = useContext(OverlayCountContext);
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount?.(count => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => {
      subscription.remove();
      setOverlayCount?.(count => count - 1);
    };
  }, [setOverlayCount]);
}
