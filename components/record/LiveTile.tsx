import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Channel} from '../../models/datalog';
import {getViolationSide} from '../../models/range';
import {getDisplayUnit, type UnitSystem} from '../../models/units';
import {useAppSelector} from '../../store/hooks';
import {
  selectIsPidSkipped,
  selectRecordedValue,
} from '../../store/recording-slice';
import {layoutStyles, RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles, useTheme} from '../../stylesheets/theme-context';
import {MAX_FONT_SCALE, type TextVariant} from '../../stylesheets/typography';
import {joinDetails, MISSING_VALUE_TEXT} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {ProgressBar} from '../common/ProgressBar';
import {Touchable} from '../common/Touchable';
import {UnitSuffix} from '../common/UnitSuffix';
import type {LayoutSize} from '../common/use-layout-size';

const VIOLATION_ICONS = {above: ArrowUpToLine, below: ArrowDownToLine};
/** Heights at a text scale of 1. A lower tile uses a smaller number, and then drops its limits. */
const MIN_HEIGHT_FOR_LARGE_NUMBER = 94;
const MIN_HEIGHT_FOR_LIMITS = 74;
const MIN_SIZE_FOR_HUGE_NUMBER = {width: 300, height: 130};

function selectNumberVariant({width, height}: LayoutSize): TextVariant {
  if (
    width >= MIN_SIZE_FOR_HUGE_NUMBER.width &&
    height >= MIN_SIZE_FOR_HUGE_NUMBER.height
  ) {
    return 'hugeNumber';
  }
  return height >= MIN_HEIGHT_FOR_LARGE_NUMBER ? 'largeNumber' : 'number';
}

interface LiveTileProps {
  channel: Channel;
  units: UnitSystem;
  color: string;
  size: LayoutSize;
  onPress: () => void;
}

export function LiveTile({
  channel,
  units,
  color,
  size,
  onPress,
}: LiveTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const formatter = useFormatter();
  const value = useAppSelector(state =>
    selectRecordedValue(state, channel.pid),
  );
  const isSkipped = useAppSelector(state =>
    selectIsPidSkipped(state, channel.pid),
  );
  const scaledHeight =
    size.height / Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const side = value === null ? null : getViolationSide(value, channel);
  const valueText =
    value === null
      ? MISSING_VALUE_TEXT
      : formatter.formatValue(value, channel, units);
  const unit = getDisplayUnit(channel, units);
  const captionColor = side ? 'onDangerFill' : 'secondaryText';

  return (
    <Touchable
      aria-label={joinDetails(
        channel.name,
        isSkipped ? t('record.skipped') : `${valueText} ${unit}`,
        side && t(`record.violation.${side}`),
      )}
      onPress={onPress}
      style={[styles.tile, size, side && styles.violatingTile]}
    >
      <View style={styles.row}>
        <AppText
          variant="caption"
          color={captionColor}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={layoutStyles.fill}
        >
          {channel.name}
        </AppText>
        {side && (
          <Icon icon={VIOLATION_ICONS[side]} color="onDangerFill" size={16} />
        )}
      </View>
      {isSkipped ? (
        <AppText
          variant="strong"
          color="warning"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t('record.skipped')}
        </AppText>
      ) : (
        <AppText
          variant={selectNumberVariant({...size, height: scaledHeight})}
          color={side ? 'onDangerFill' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {valueText}
          <UnitSuffix unit={unit} color={captionColor} />
        </AppText>
      )}
      <View style={styles.scale}>
        <ProgressBar
          fraction={
            value === null
              ? 0
              : (value - channel.min) / (channel.max - channel.min)
          }
          color={side ? colors.onDangerFill : color}
        />
        {scaledHeight >= MIN_HEIGHT_FOR_LIMITS && (
          <View style={styles.row}>
            <AppText variant="caption" color={captionColor}>
              {formatter.formatValue(channel.min, channel, units)}
            </AppText>
            <AppText variant="caption" color={captionColor}>
              {formatter.formatValue(channel.max, channel, units)}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  violatingTile: {backgroundColor: colors.dangerFill},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  scale: {gap: 2},
}));
