import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {SearchField} from './SearchField';

interface SearchBarProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A button beside the field. */
  children?: ReactNode;
}

export function SearchBar({
  children,
  ...fieldProps
}: SearchBarProps): ReactElement {
  return (
    <View style={[layoutStyles.row, styles.bar]}>
      <SearchField style={layoutStyles.fill} {...fieldProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
