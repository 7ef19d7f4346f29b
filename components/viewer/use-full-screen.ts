import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** While the flag is set, the screen is held in landscape and going back clears the flag. */
export function useFullScreen(): [boolean, (isFullScreen: boolean) => void] {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    navigation.setOptions({
      orientation: isFullScreen ? 'landscape' : 'default',
    });
  }, [navigation, isFullScreen]);

  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  return [isFullScreen, setIsFullScreen];
}
