import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {AppText} from '../AppText';

export function Footnote({text}: {text: string}): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm},
});
