import {useBottomSheetScrollableCreator} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {List, type ListProps} from './List';

/** A `List` that scrolls inside a full-height sheet. */
export function SheetList<Item>(props: ListProps<Item>): ReactElement {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <View style={styles.frame}>
      <List renderScrollComponent={renderScrollComponent} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The sheet has no height at its first layout, when an unbounded list would mount every row.
  frame: {height: 0, flexGrow: 1},
});
