import type {ComponentProps, ReactElement} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

/** Leaves room for the error message below the focused field. */
const KEYBOARD_CLEARANCE = 64;

/** A scroll view that keeps the focused field above the keyboard. */
export function FormScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
