import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createDefaultParameter} from '../../models/pid-catalogue';
import {formatPidFormula} from '../../models/pid-encoding';
import {getDisplayUnit, type UnitSystem} from '../../models/units';
import {PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {DetailRow} from '../common/list/DetailRow';
import {usePidInfo} from './use-pid-info';

interface PidDetailsProps {
  pid: number;
  units: UnitSystem;
}

export function PidDetails({pid, units}: PidDetailsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {pidDef, support, format, reportableRange} = usePidInfo(pid, units);
  const formatter = useFormatter();
  const formula = formatPidFormula(pidDef);
  return (
    <View style={styles.details}>
      <View style={styles.description}>
        <AppText>{pidDef.description}</AppText>
        {support === 'unsupported' && (
          <AppText variant="caption" color="warning">
            {t('groups.details.unsupported')}
          </AppText>
        )}
      </View>
      {pidDef.isLoggable && (
        <>
          <DetailRow
            label={t('groups.details.unit')}
            value={getDisplayUnit(pidDef, units)}
          />
          <DetailRow
            label={t('groups.details.reportableRange')}
            value={formatter.formatInterval(reportableRange, format, units)}
          />
          <DetailRow
            label={t('groups.details.defaultRange')}
            value={formatter.formatInterval(
              createDefaultParameter(pid),
              format,
              units,
            )}
          />
          <DetailRow
            label={t('groups.details.formula')}
            value={pidDef.unit ? `${pidDef.unit} = ${formula}` : formula}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  details: {backgroundColor: colors.surface},
  description: {
    gap: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.md,
  },
}));
