import {useWindowDimensions} from 'react-native';

const MAX_SHORT_HEIGHT = 500;

interface WindowLayout {
  isLandscape: boolean;
  /** A phone in landscape, where bars and titles must give up their height. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const {width, height} = useWindowDimensions();
  return {
    isLandscape: width > height,
    isShort: width > height && height < MAX_SHORT_HEIGHT,
  };
}
