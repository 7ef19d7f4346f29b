import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
// Unlike React Native's ScrollView, this one also scrolls inside a sheet on Android.
import {ScrollView} from 'react-native-gesture-handler';
import {PAGE_MARGIN} from '../../stylesheets/layout';

/** A row of chips that scrolls from edge to edge. */
export function ChipRow({children}: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {gap: 6, paddingHorizontal: PAGE_MARGIN},
});
