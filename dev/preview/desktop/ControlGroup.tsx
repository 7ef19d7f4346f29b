import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/common/AppText';

export function ControlGroup({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <AppText variant="label" color="accent">
        {title}
      </AppText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
