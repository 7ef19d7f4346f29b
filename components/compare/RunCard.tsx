import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getMaxKnockRetard} from '../../models/compare/runs';
import {layoutStyles, RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {RunLegend} from './RunLegend';
import {RunSheet, type RunChoiceProps} from './RunSheet';

interface RunCardProps extends RunChoiceProps {
  runIndex: number;
}

/** Names one side of the comparison, and opens the choice of its pull. */
export function RunCard({
  runIndex,
  ...choiceProps
}: RunCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const {datalog, pull} = choiceProps.run;
  const retard = getMaxKnockRetard(choiceProps.run);

  return (
    <>
      <Touchable
        accessibilityHint={t('compare.run.choose')}
        onPress={() => setIsChoosing(true)}
        style={styles.card}
      >
        <View style={styles.row}>
          <RunLegend runIndex={runIndex} />
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {pull
              ? t('viewer.events.pullName', {number: pull.number})
              : t('compare.run.wholeLog')}
          </AppText>
          <Icon icon={ChevronDown} color="secondaryText" size={14} />
        </View>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {datalog.name}
        </AppText>
        {datalog.calibrationIds.length > 0 && (
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {datalog.calibrationIds[0]}
          </AppText>
        )}
        {retard !== null && (
          <View style={styles.row}>
            <Badge
              tone={retard > 0 ? 'warning' : 'success'}
              label={
                retard > 0
                  ? t('compare.run.knock', {
                      degrees: formatter.formatNumber(retard, 1),
                    })
                  : t('compare.run.noKnock')
              }
            />
          </View>
        )}
      </Touchable>
      {isChoosing && (
        <RunSheet {...choiceProps} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flex: 1,
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
}));
