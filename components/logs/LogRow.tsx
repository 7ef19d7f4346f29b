import type {TFunction} from 'i18next';
import compact from 'lodash-es/compact';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getTrimmedDurationMs, type Datalog} from '../../models/datalog';
import {isPartialDatalog} from '../../models/logs/log-entry';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {IconButton} from '../common/IconButton';
import type {Tone} from '../common/tones';
import {Touchable} from '../common/Touchable';
import {LogThumbnail} from './LogThumbnail';

interface LogRowProps {
  datalog: Datalog;
  vehicleName?: string;
  onOpen: (datalog: Datalog) => void;
  onOpenMenu: (datalog: Datalog) => void;
}

export const LogRow = memo(function LogRowContent({
  datalog,
  vehicleName,
  onOpen,
  onOpenMenu,
}: LogRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const {name} = datalog;
  const details = joinDetails(
    vehicleName ?? t('vehicles.none'),
    datalog.groupName,
  );
  const date = formatter.formatDateTime(datalog.startedAt);
  const duration = formatter.formatDuration(getTrimmedDurationMs(datalog));
  const badges = getBadges(datalog, t);
  const badgeLabels = badges.map(({label}) => label);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[name, details, date, duration, ...badgeLabels].join(', ')}
        onPress={() => onOpen(datalog)}
        onLongPress={() => onOpenMenu(datalog)}
        style={styles.content}
      >
        <LogThumbnail heights={datalog.summary?.thumbnail ?? []} />
        <View style={layoutStyles.fill}>
          <View style={styles.titleLine}>
            <AppText variant="strong" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="smallNumber">{duration}</AppText>
          </View>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {details}
          </AppText>
          <View style={styles.dateLine}>
            <AppText variant="caption" color="secondaryText">
              {date}
            </AppText>
            <View style={styles.badges}>
              {badges.map(({label, tone}) => (
                <Badge key={tone} label={label} tone={tone} />
              ))}
            </View>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={t('logs.row.menu', {name})}
        color="secondaryText"
        onPress={() => onOpenMenu(datalog)}
      />
    </View>
  );
});

function getBadges(
  datalog: Datalog,
  t: TFunction,
): {label: string; tone: Tone}[] {
  const violationCount = datalog.summary?.violationCount ?? 0;
  return compact([
    datalog.source === 'imported' && {
      label: t('logs.row.imported'),
      tone: 'neutral',
    },
    isPartialDatalog(datalog) && {
      label: t('logs.row.partial'),
      tone: 'warning',
    },
    violationCount > 0 && {
      label: t('logs.row.violations', {count: violationCount}),
      tone: 'danger',
    },
  ]);
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: PAGE_MARGIN,
    paddingVertical: 10,
  },
  titleLine: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm},
  name: {flex: 1, minWidth: 0},
  dateLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  badges: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
}));
