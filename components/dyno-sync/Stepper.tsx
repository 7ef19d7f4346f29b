import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../stylesheets/layout';
import {IconButton} from '../common/IconButton';

interface Step {
  label: string;
  /** The step's destination. Without one, its button is disabled. */
  timeMs: number | undefined;
}

interface StepperProps {
  previous: Step;
  next: Step;
  onSelect: (timeMs: number) => void;
  children: ReactNode;
}

/** The trigger's position between buttons that move it. */
export function Stepper({
  previous,
  next,
  onSelect,
  children,
}: StepperProps): ReactElement {
  function renderButton(
    {label, timeMs}: Step,
    icon: typeof ChevronLeft,
  ): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        isFilled
        isDisabled={timeMs === undefined}
        onPress={() => timeMs !== undefined && onSelect(timeMs)}
      />
    );
  }

  return (
    <View style={layoutStyles.row}>
      {renderButton(previous, ChevronLeft)}
      <View aria-live="polite" style={styles.position}>
        {children}
      </View>
      {renderButton(next, ChevronRight)}
    </View>
  );
}

const styles = StyleSheet.create({
  position: {flex: 1, alignItems: 'center'},
});
