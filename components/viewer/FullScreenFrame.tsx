import type {PropsWithChildren, ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {SPACING} from '../../stylesheets/layout';

export function FullScreenFrame({children}: PropsWithChildren): ReactElement {
  return (
    <SafeAreaView style={styles.frame}>
      <StatusBar hidden />
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, paddingVertical: SPACING.xs},
});
