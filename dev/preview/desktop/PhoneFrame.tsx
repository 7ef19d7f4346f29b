import type {CSSProperties, ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../../stylesheets/theme-context';

const PORTRAIT_SIZE = {width: 390, height: 844};
const LANDSCAPE_SIZE = {width: 844, height: 390};
const BEZEL_WIDTH = 8;

interface PhoneFrameProps {
  isLandscape: boolean;
  maxWidth: number;
  maxHeight: number;
  onLoad: (appWindow: Window | null) => void;
}

/** Loads this page again in an iframe, so that the app measures, and covers, a phone-sized window. */
export function PhoneFrame({
  isLandscape,
  maxWidth,
  maxHeight,
  onLoad,
}: PhoneFrameProps): ReactElement {
  const {colors} = useTheme();
  const screenSize = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const width = screenSize.width + 2 * BEZEL_WIDTH;
  const height = screenSize.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  const frameStyle: CSSProperties = {
    ...screenSize,
    position: 'absolute',
    border: `${BEZEL_WIDTH}px solid ${colors.border}`,
    borderRadius: 30,
    transform: `scale(${scale})`,
    transformOrigin: 'top left',
  };
  return (
    <View style={{width: width * scale, height: height * scale}}>
      <iframe
        title="Tachline"
        src={location.href}
        style={frameStyle}
        onLoad={event => onLoad(event.currentTarget.contentWindow)}
      />
    </View>
  );
}
