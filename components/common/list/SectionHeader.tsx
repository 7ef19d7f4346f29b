import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {AppText} from '../AppText';

interface SectionHeaderProps {
  title: string;
  description?: string;
}

export function SectionHeader({
  title,
  description,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="label" color="accent" role="heading">
        {title}
      </AppText>
      {description ? (
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
