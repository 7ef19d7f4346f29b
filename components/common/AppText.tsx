import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {useTheme} from '../../stylesheets/theme-context';
import type {ColorName} from '../../stylesheets/themes';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../../stylesheets/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}
