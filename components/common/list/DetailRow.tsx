import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {AppText} from '../AppText';

interface DetailRowProps {
  label: string;
  /** The row is omitted if the value is unknown. */
  value: string | null | undefined;
}

export function DetailRow({label, value}: DetailRowProps): ReactElement | null {
  const styles = useStyles();
  if (!value) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <AppText color="accent" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  label: {maxWidth: '55%'},
  value: {flex: 1, minWidth: 0, textAlign: 'right'},
}));
