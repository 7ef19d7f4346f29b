import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {Settings} from '../../models/settings';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/record-selectors';
import {updateSettings} from '../../store/settings-thunks';
import {layoutStyles} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {FieldFrame, useFieldBoxStyles} from '../common/form/FieldFrame';
import {SwitchRow} from '../common/form/SwitchRow';
import {UnitsControl} from '../common/form/UnitsControl';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/list/ListRow';
import {Screen} from '../common/Screen';
import {useGuardedAction} from '../common/use-guarded-action';
import {VehicleManager} from '../vehicles/VehicleManager';
import {SampleRateField} from './SampleRateField';
import {StorageSection} from './StorageSection';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const boxStyles = useFieldBoxStyles();
  const settings = useAppSelector(selectSettings);

  function saveSettings(changes: Partial<Settings>): void {
    runAction(() => dispatch(updateSettings(changes)));
  }

  return (
    <Screen title={t('common.settings')}>
      <ScrollView>
        <View style={layoutStyles.pageSection}>
          <FieldFrame label={t('settings.appearance')}>
            <SwitchRow
              label={t('settings.darkMode')}
              value={settings.darkMode}
              onChange={darkMode => saveSettings({darkMode})}
              style={boxStyles.box}
            />
          </FieldFrame>
          <FieldFrame label={t('settings.defaultUnits')}>
            <UnitsControl
              value={settings.defaultUnits}
              onChange={defaultUnits => saveSettings({defaultUnits})}
            />
            <AppText variant="caption" color="secondaryText">
              {t('settings.defaultUnitsHint')}
            </AppText>
          </FieldFrame>
          <SampleRateField
            maxHz={settings.maxHz}
            onChange={maxHz => saveSettings({maxHz})}
          />
        </View>
        <VehicleManager />
        <StorageSection />
        <ListRow
          title={t('settings.about.title')}
          leading={<Icon icon={Info} color="accent" />}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </ScrollView>
    </Screen>
  );
}
