import type {ReactElement} from 'react';
import {PixelRatio, Text, type TextProps} from 'react-native';
import {useTheme} from '../../stylesheets/theme-context';
import type {ColorName} from '../../stylesheets/themes';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../../stylesheets/typography';

const NATURAL_LINE_HEIGHT = {lineHeight: undefined};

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
  // iOS cannot fit text whose line height is fixed, and Android scales a line height beyond the maximum.
  const needsNaturalLineHeight =
    textProps.adjustsFontSizeToFit ||
    PixelRatio.getFontScale() > MAX_FONT_SCALE;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color]},
        style,
        needsNaturalLineHeight && NATURAL_LINE_HEIGHT,
      ]}
      {...textProps}
    />
  );
}
