import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, SPACING} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {Chevron} from '../../common/Chevron';
import {Touchable} from '../../common/Touchable';
import {RunSummary, type RunProps} from './RunSummary';

export function RunRow({run, units}: RunProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      style={[layoutStyles.row, layoutStyles.pageMargin, styles.row]}
      onPress={() => navigation.navigate('TimerResult', {runId: run.id})}
    >
      <View style={layoutStyles.fill}>
        <RunSummary run={run} units={units} />
      </View>
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
