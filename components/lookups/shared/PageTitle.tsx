import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {AppText} from '../../common/AppText';

interface PageTitleProps {
  overline: string;
  title: string;
  trailing?: ReactNode;
}

export function PageTitle({
  overline,
  title,
  trailing,
}: PageTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText">
        {overline}
      </AppText>
      <View style={layoutStyles.row}>
        <AppText
          variant="title"
          color="accent"
          role="heading"
          style={layoutStyles.fill}
        >
          {title}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
