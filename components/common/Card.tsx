import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
}));
