import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {convertToTimeRange} from '../../models/chart/x-interval';
import {sliceSeries} from '../../models/series';
import {calculateStatistics} from '../../models/statistics';
import {getDisplayUnit} from '../../models/units';
import type {DisplayedChannel} from '../../models/viewer/preferences';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {createThemedStyles, useTheme} from '../../stylesheets/theme-context';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {ColorBar} from '../common/ColorBar';
import {Sheet} from '../common/overlay/Sheet';
import {Touchable} from '../common/Touchable';
import {UnitSuffix} from '../common/UnitSuffix';
import {useNumberColumnWidth} from './use-number-column-width';
import type {ViewerSheetProps} from './use-viewer';

const COLUMNS = ['min', 'mean', 'max'] as const;

export function StatisticsSheet({
  viewer,
  onClose,
}: ViewerSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const cellStyle = [styles.cell, {minWidth: useNumberColumnWidth()}];
  const {start, end} = viewer.controller.getViewport();
  return (
    <Sheet
      title={t('viewer.statistics.title')}
      subtitle={t('viewer.statistics.subtitle', {
        start: viewer.formatTime(start),
        end: viewer.formatTime(end),
      })}
      onClose={onClose}
    >
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        {COLUMNS.map(column => (
          <View key={column} style={cellStyle}>
            <AppText variant="label" color="secondaryText">
              {t(`viewer.statistics.${column}`)}
            </AppText>
          </View>
        ))}
      </View>
      {viewer.displayedChannels.map(displayedChannel => (
        <StatisticsRow
          key={displayedChannel.channel.id}
          {...displayedChannel}
          viewer={viewer}
          onClose={onClose}
        />
      ))}
    </Sheet>
  );
}

function StatisticsRow({
  channel,
  colorIndex,
  viewer: {controller, samples, units, jumpToSample},
  onClose,
}: DisplayedChannel & ViewerSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const cellStyle = [styles.cell, {minWidth: useNumberColumnWidth()}];
  const color = useTheme().seriesColors[colorIndex];
  const unit = getDisplayUnit(channel, units);
  const [statistics] = useState(() => {
    const timeRange = convertToTimeRange(controller.getViewport());
    return calculateStatistics(
      sliceSeries(samples.getSeries(channel), timeRange),
    );
  });

  function renderCell(
    column: (typeof COLUMNS)[number],
    value: number,
    timeMs?: number,
  ): ReactElement {
    const text = formatter.formatValue(value, channel, units);
    const label = `${channel.name}, ${t(`viewer.statistics.${column}`)}: ${text}`;
    if (timeMs === undefined) {
      return (
        <View accessible aria-label={label} style={cellStyle}>
          <AppText variant="smallNumber">{text}</AppText>
        </View>
      );
    }
    return (
      <Touchable
        aria-label={label}
        style={cellStyle}
        onPress={() => {
          jumpToSample(channel, timeMs);
          onClose();
        }}
      >
        <AppText variant="smallNumber" color="accent">
          {text}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <View style={[layoutStyles.row, layoutStyles.fill]}>
        <ColorBar color={color} height={24} />
        <AppText variant="label" numberOfLines={2} style={layoutStyles.fill}>
          {channel.name}
          <UnitSuffix unit={unit} />
        </AppText>
      </View>
      {statistics ? (
        <>
          {renderCell('min', statistics.min, statistics.minTimeMs)}
          {renderCell('mean', statistics.mean)}
          {renderCell('max', statistics.max, statistics.maxTimeMs)}
        </>
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t('viewer.statistics.noSamples')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  headerRow: {minHeight: 32, justifyContent: 'flex-end'},
  cell: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
}));
