import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../stylesheets/theme-context';
import type {ColorName} from '../../stylesheets/themes';

interface StatusDotProps {
  color: ColorName;
  size?: number;
}

export function StatusDot({color, size = 8}: StatusDotProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors[color],
      }}
    />
  );
}
