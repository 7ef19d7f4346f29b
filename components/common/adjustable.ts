import type {AccessibilityProps} from 'react-native';

export interface Adjustable {
  label: string;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns the props that let a screen reader step a dragged control, such as a thumb or a cursor. */
export function getAdjustableProps({
  label,
  valueText,
  onStep,
}: Adjustable): AccessibilityProps {
  return {
    accessible: true,
    // `role="slider"` would not give the view the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: ({nativeEvent}) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
