import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layoutStyles, RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

interface GuideListProps {
  items: string[];
  isNumbered?: boolean;
}

export function GuideList({
  items,
  isNumbered = false,
}: GuideListProps): ReactElement {
  const styles = useStyles();
  return (
    <Card role="list" style={layoutStyles.stack}>
      {items.map((item, index) => (
        <View key={item} accessible role="listitem" style={styles.item}>
          {isNumbered ? (
            <View style={styles.number}>
              <AppText variant="label" color="onAccent">
                {index + 1}
              </AppText>
            </View>
          ) : (
            <View style={styles.bullet} />
          )}
          <AppText style={layoutStyles.fill}>{item}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  item: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  bullet: {
    width: 6,
    height: 6,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
