import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PAGE_MARGIN, RADIUS} from '../../stylesheets/layout';
import {Button, type ButtonProps} from './Button';

const HEIGHT = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = HEIGHT + 2 * PAGE_MARGIN;

export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    minHeight: HEIGHT,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
  },
});
