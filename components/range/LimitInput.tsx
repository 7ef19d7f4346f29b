import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {FONTS, MAX_FONT_SCALE} from '../../stylesheets/typography';
import {
  AppTextInput,
  SIGNED_NUMBER_INPUT_PROPS,
  type AppTextInputProps,
} from '../common/form/AppTextInput';
import {useLayoutSize} from '../common/use-layout-size';

const MAX_TEXT_LENGTH = 14;
/** A tabular digit's width as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.52;

interface LimitInputProps extends AppTextInputProps {
  value: string;
  maxFontSize: number;
}

/** Shrinks a long number to fit, because a clipped one reads as another value. */
export function LimitInput({
  value,
  maxFontSize,
  style,
  ...inputProps
}: LimitInputProps): ReactElement {
  const [{width}, handleLayout] = useLayoutSize();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const textWidth = value.length * DIGIT_WIDTH_RATIO * maxFontSize * fontScale;
  const isOverflowing = width > 0 && textWidth > width;
  const fontSize = isOverflowing
    ? (maxFontSize * width) / textWidth
    : maxFontSize;
  return (
    <AppTextInput
      {...SIGNED_NUMBER_INPUT_PROPS}
      value={value}
      maxLength={MAX_TEXT_LENGTH}
      onLayout={handleLayout}
      style={[styles.input, {fontSize}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: FONTS.condensedSemibold,
    fontVariant: ['tabular-nums'],
  },
});
