import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_HEIGHT, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {useLayoutSize} from './use-layout-size';

interface HeaderBarProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** Centres `children` while they fit, and lets a long title use the space of the narrower side. */
export function HeaderBar({
  leading,
  trailing,
  children,
}: HeaderBarProps): ReactElement {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const [leadingSize, measureLeading] = useLayoutSize();
  const [trailingSize, measureTrailing] = useLayoutSize();
  return (
    <View
      style={[
        styles.bar,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}
    >
      <View style={styles.row}>
        <View style={[styles.side, {minWidth: leadingSize.width}]}>
          <View style={styles.buttons} onLayout={measureLeading}>
            {leading}
          </View>
        </View>
        <View style={styles.center}>{children}</View>
        <View
          style={[
            styles.side,
            styles.trailingSide,
            {minWidth: trailingSize.width},
          ]}
        >
          <View style={styles.buttons} onLayout={measureTrailing}>
            {trailing}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {backgroundColor: colors.brand},
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: {flex: 1, flexDirection: 'row'},
  trailingSide: {justifyContent: 'flex-end'},
  buttons: {flexDirection: 'row'},
  center: {flexShrink: 1, maxWidth: '62%'},
}));
