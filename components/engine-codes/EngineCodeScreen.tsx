import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  getDtcCategory,
  getDtcScope,
} from '../../models/engine-codes/dtc-format';
import {
  findDtcDefinition,
  getSystemName,
} from '../../services/reference/dtc-catalogue';
import {PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {joinDetails} from '../../translation/formatter';
import {AppText} from '../common/AppText';
import {Screen} from '../common/Screen';
import {RepairGuide} from './RepairGuide';
import {UnknownCodeHelp} from './UnknownCodeHelp';

export function EngineCodeScreen({
  route,
}: StaticScreenProps<{code: string}>): ReactElement {
  const {code} = route.params;
  const {t} = useTranslation();
  const definition = findDtcDefinition(code);
  return (
    <Screen title={t('engineCodes.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <AppText variant="caption" color="secondaryText">
            {joinDetails(
              t(`engineCodes.categories.${getDtcCategory(code)}`),
              definition
                ? getSystemName(definition.systemId)
                : t(`engineCodes.scopes.${getDtcScope(code)}.label`),
            )}
          </AppText>
          <AppText
            variant="largeNumber"
            color="accent"
            role="heading"
            selectable
          >
            {code}
          </AppText>
          <AppText variant="heading" selectable>
            {definition?.description ?? t('engineCodes.noDescription')}
          </AppText>
        </View>
        {definition ? (
          <RepairGuide definition={definition} />
        ) : (
          <UnknownCodeHelp code={code} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: PAGE_MARGIN, gap: SPACING.lg},
});
