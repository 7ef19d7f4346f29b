import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Alignment, CompareAxis} from '../../models/compare/alignment';
import type {Pair, Run} from '../../models/compare/runs';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/messages-slice';
import {SPACING} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {IconButton} from '../common/IconButton';

interface AxisBarProps {
  alignment: Alignment['kind'];
  runs: Pair<Run>;
  onChangeAxis: (axis: CompareAxis) => void;
  onChooseChannels: () => void;
}

export function AxisBar({
  alignment,
  runs: [first, second],
  onChangeAxis,
  onChooseChannels,
}: AxisBarProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isSameRun =
    first.datalog.id === second.datalog.id &&
    first.pull?.number === second.pull?.number;

  function selectRpmAxis(): void {
    onChangeAxis('rpm');
    if (!first.pull || !second.pull) {
      dispatch(showToast(t('compare.axis.needsPulls')));
    }
  }

  return (
    <View style={styles.bar}>
      <Chip
        label={t('compare.axis.rpm')}
        isSelected={alignment === 'rpm'}
        onPress={selectRpmAxis}
      />
      <Chip
        label={t('compare.axis.time')}
        isSelected={alignment !== 'rpm'}
        onPress={() => onChangeAxis('time')}
      />
      <AppText
        variant="caption"
        color={isSameRun ? 'warning' : 'secondaryText'}
        numberOfLines={2}
        style={styles.alignment}
      >
        {isSameRun
          ? t('compare.sameRun')
          : t(`compare.alignments.${alignment}`)}
      </AppText>
      <IconButton
        icon={ListChecks}
        label={t('viewer.channels.title')}
        color="accent"
        onPress={onChooseChannels}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  alignment: {flex: 1, paddingLeft: SPACING.xs},
});
