import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectRecordingDatalog} from '../../store/recording-slice';
import {
  layoutStyles,
  PAGE_MARGIN,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Chevron} from '../common/Chevron';
import {StatusDot} from '../common/StatusDot';
import {Touchable} from '../common/Touchable';

/** Leads back to the recording in progress, if there is one. */
export function RecordingBanner(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const datalog = useAppSelector(selectRecordingDatalog);
  const interruption = useAppSelector(state => state.recording.interruption);
  const elapsedSeconds = useAppSelector(state =>
    Math.floor(state.recording.elapsedMs / 1000),
  );
  if (!datalog) {
    return null;
  }
  const label = interruption
    ? t('connect.reconnecting', {seconds: interruption.remainingSeconds})
    : joinDetails(t('record.recording'), datalog.groupName);
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Record')}
      style={[layoutStyles.row, styles.banner]}
    >
      <StatusDot color={interruption ? 'warning' : 'danger'} size={10} />
      <AppText variant="strong" numberOfLines={1} style={layoutStyles.fill}>
        {label}
      </AppText>
      <AppText variant="smallNumber">
        {formatter.formatDuration(1000 * elapsedSeconds)}
      </AppText>
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  banner: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: PAGE_MARGIN,
    backgroundColor: colors.raisedSurface,
  },
}));
