import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {PID_CATALOGUE_VERSION} from '../../models/pid-catalogue';
import {version} from '../../package.json';
import {loadDtcDataVersion} from '../../services/reference/dtc-files';
import {VEHICLE_CATALOGUE_VERSION} from '../../services/reference/vehicle-catalogue';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {DetailRow} from '../common/list/DetailRow';
import {SectionHeader} from '../common/list/SectionHeader';
import {Screen} from '../common/Screen';
import {Wordmark} from '../common/Wordmark';

const CREDIT_NAMES = [
  'vehicles',
  'curves',
  'codes',
  'pids',
  'software',
] as const;

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dataVersions = [
    ['vehicles', VEHICLE_CATALOGUE_VERSION],
    ['codes', loadDtcDataVersion()],
    ['pids', PID_CATALOGUE_VERSION],
  ] as const;

  return (
    <Screen title={t('settings.about.title')}>
      <ScrollView>
        <View style={styles.banner}>
          <Wordmark />
          <AppText color="onBrandInactive">
            {t('settings.about.appVersion', {version})}
          </AppText>
          <AppText color="onBrand" style={layoutStyles.centeredText}>
            {t('settings.about.privacy')}
          </AppText>
        </View>
        <SectionHeader title={t('settings.about.referenceData')} />
        {dataVersions.map(([name, dataVersion]) => (
          <DetailRow
            key={name}
            label={t(`settings.credits.${name}.title`)}
            value={t('settings.about.dataVersion', {version: dataVersion})}
          />
        ))}
        <SectionHeader title={t('settings.about.credits')} />
        <View style={[layoutStyles.pageSection, styles.credits]}>
          {CREDIT_NAMES.map(name => (
            <View key={name}>
              <AppText variant="strong">
                {t(`settings.credits.${name}.title`)}
              </AppText>
              <AppText color="secondaryText" selectable>
                {t(`settings.credits.${name}.text`)}
              </AppText>
            </View>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  banner: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    backgroundColor: colors.brand,
  },
  credits: {paddingTop: SPACING.xs},
}));
