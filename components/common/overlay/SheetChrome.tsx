import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';

// The library's own background and handle are announced to screen readers as sliders, in English.

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handle: {alignItems: 'center', padding: 10},
  indicator: {
    width: 38,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.secondaryText,
  },
}));
