import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

interface ColorBarProps {
  color: string;
  height: number;
}

/** Marks a row with the series colour of its parameter or channel. */
export function ColorBar({color, height}: ColorBarProps): ReactElement {
  return <View style={[styles.bar, {height, backgroundColor: color}]} />;
}

const styles = StyleSheet.create({
  bar: {width: 4, borderRadius: 2},
});
