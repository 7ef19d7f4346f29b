import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type {ComponentType, ReactElement, Ref} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../../stylesheets/layout';
import {createThemedStyles, useTheme} from '../../../stylesheets/theme-context';
import {FONTS, MAX_FONT_SCALE} from '../../../stylesheets/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Props for a signed decimal number. The iOS decimal pad has no minus key. */
export const SIGNED_NUMBER_INPUT_PROPS: TextInputProps = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
  returnKeyType: 'done',
  selectTextOnFocus: true,
};

/** An undecorated, themed input. Inside a sheet it makes the sheet follow the keyboard. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const {name, colors} = useTheme();
  const styles = useStyles();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (
    isInSheet ? BottomSheetTextInput : TextInput
  ) as ComponentType<AppTextInputProps>;
  return (
    <Input
      keyboardAppearance={name}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
