import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {layoutStyles, SPACING} from '../../../stylesheets/layout';
import {AppText} from '../AppText';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {FieldFrame, useFieldBoxStyles} from './FieldFrame';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  label: string;
  error?: string;
  /** A unit or a character count, shown after the text. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} style={style}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          error !== undefined && boxStyles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          style={[layoutStyles.fill, inputProps.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="caption" color="secondaryText">
            {suffix}
          </AppText>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 80,
    maxHeight: 160,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
