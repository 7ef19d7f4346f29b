import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MonitorStatus} from '../../models/diagnostics/readiness';
import {layoutStyles} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';

export function MonitorRow({monitor, status}: MonitorStatus): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      style={[layoutStyles.row, layoutStyles.pageMargin, styles.row]}
    >
      <AppText style={layoutStyles.fill}>
        {t(`diagnostics.monitors.${monitor}`)}
      </AppText>
      <Badge
        label={t(`diagnostics.readiness.${status}`)}
        tone={status === 'complete' ? 'success' : 'warning'}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
