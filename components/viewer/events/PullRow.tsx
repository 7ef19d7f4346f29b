import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {convertToInterval} from '../../../models/chart/x-interval';
import type {PullEvent} from '../../../models/viewer/events';
import {listPullPeaks} from '../../../models/viewer/pull-peaks';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {joinDetails} from '../../../translation/formatter';
import {useFormatter} from '../../../translation/formatter-context';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Touchable} from '../../common/Touchable';
import type {ViewerSheetProps} from '../use-viewer';

interface PullRowProps extends ViewerSheetProps {
  pull: PullEvent;
}

export function PullRow({viewer, pull, onClose}: PullRowProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const {number, startMs, endMs, startRpm, endRpm} = pull;
  const channels = viewer.displayedChannels.map(({channel}) => channel);

  return (
    <Touchable
      style={styles.row}
      onPress={() => {
        viewer.controller.zoomToInterval(convertToInterval(pull));
        onClose();
      }}
    >
      <Icon icon={TrendingUp} color="accent" />
      <View style={layoutStyles.fill}>
        <AppText variant="strong">
          {joinDetails(
            t('viewer.events.pullName', {number}),
            t('viewer.events.rpmRange', {startRpm, endRpm}),
          )}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.timing}>
          {t('viewer.events.timing', {
            time: viewer.formatTime(startMs),
            duration: formatter.formatSeconds(endMs - startMs, 1),
          })}
        </AppText>
        {listPullPeaks(pull, channels, viewer.samples).map(
          ({channel, min, max}) => (
            <View key={channel.id} style={layoutStyles.row}>
              <AppText
                variant="caption"
                color="secondaryText"
                numberOfLines={1}
                style={layoutStyles.fill}
              >
                {channel.name}
              </AppText>
              <AppText variant="label">
                {t('viewer.interval', {
                  start: formatter.formatValue(min, channel, viewer.units),
                  end: formatter.formatValueWithUnit(
                    max,
                    channel,
                    viewer.units,
                  ),
                })}
              </AppText>
            </View>
          ),
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  timing: {marginBottom: SPACING.xs},
}));
