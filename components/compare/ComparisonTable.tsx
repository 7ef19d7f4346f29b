import sortBy from 'lodash-es/sortBy';
import type {Dispatch, ReactElement, SetStateAction} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Comparison} from '../../models/compare/comparison';
import type {ViewerPreferences} from '../../models/datalog';
import type {UnitSystem} from '../../models/units';
import {isKnockRetardChannel} from '../../models/viewer/knock';
import {
  focusChannel,
  toggleChannelLine,
  type DisplayedChannel,
} from '../../models/viewer/preferences';
import {SPACING} from '../../stylesheets/layout';
import type {ChartController} from '../chart/chart-controller';
import {AppText} from '../common/AppText';
import {Notice} from '../common/Notice';
import {READOUT_PADDING, ReadoutFrame} from '../viewer/ReadoutFrame';
import {useNumberColumnWidth} from '../viewer/use-number-column-width';
import {ComparisonValues} from './ComparisonValues';
import {RunLegend} from './RunLegend';

interface ComparisonTableProps {
  controller: ChartController;
  comparison: Comparison;
  displayedChannels: DisplayedChannel[];
  units: UnitSystem;
  onChangePreferences: Dispatch<SetStateAction<ViewerPreferences>>;
}

/** Both runs' values at the cursor and their difference, with the knock channels first. */
export function ComparisonTable({
  controller,
  comparison,
  displayedChannels,
  units,
  onChangePreferences,
}: ComparisonTableProps): ReactElement {
  const {t} = useTranslation();
  const headerCellStyle = [styles.headerCell, {width: useNumberColumnWidth()}];

  function renderRow(displayedChannel: DisplayedChannel): ReactElement {
    const {channel} = displayedChannel;
    return (
      <ReadoutFrame
        key={channel.id}
        {...displayedChannel}
        onToggleLine={() =>
          onChangePreferences(current => toggleChannelLine(current, channel.id))
        }
      >
        <ComparisonValues
          controller={controller}
          channel={channel}
          curves={comparison.getScaledCurves(channel).curves}
          units={units}
          onFocus={() =>
            onChangePreferences(current => focusChannel(current, channel.id))
          }
        />
      </ReadoutFrame>
    );
  }

  if (displayedChannels.length === 0) {
    return (
      <View style={styles.table}>
        <Notice
          title={t('compare.noChannelsTitle')}
          message={t('compare.noChannelsMessage')}
        />
      </View>
    );
  }
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.header}>
        <View style={headerCellStyle}>
          <RunLegend runIndex={0} />
        </View>
        <View style={headerCellStyle}>
          <RunLegend runIndex={1} />
        </View>
        <View style={headerCellStyle}>
          <AppText variant="label" color="secondaryText">
            B − A
          </AppText>
        </View>
      </View>
      {sortBy(
        displayedChannels,
        ({channel}) => !isKnockRetardChannel(channel),
      ).map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  header: {
    ...READOUT_PADDING,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  headerCell: {alignItems: 'flex-end'},
});
