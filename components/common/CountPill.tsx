import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from './AppText';

interface CountPillProps {
  count: number;
  /** Shows "7/10". */
  limit?: number;
}

export function CountPill({count, limit}: CountPillProps): ReactElement {
  const styles = useStyles();
  const countText = useFormatter().formatNumber(count);
  return (
    <View style={styles.pill}>
      <AppText variant="label" color="onAccent">
        {limit ? `${countText}/${limit}` : countText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pill: {
    minWidth: 36,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
