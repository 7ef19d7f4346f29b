import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {
  layoutStyles,
  RADIUS,
  TOUCH_TARGET_SIZE,
} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A label and a switch that form one touch target. */
export function SwitchRow({
  label,
  value,
  onChange,
  style,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layoutStyles.row, styles.row, style]}
    >
      <AppText style={layoutStyles.fill}>{label}</AppText>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {minHeight: TOUCH_TARGET_SIZE},
  track: {
    width: 48,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondaryText,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.thumb,
  },
}));
