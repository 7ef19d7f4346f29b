import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WifiAddress} from '../../models/adapter';
import {wifiAddressFormSchema} from '../../models/wifi-address-form';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {FormTextField} from '../common/form/FormTextField';

interface WifiFormProps {
  initialAddress: Pick<WifiAddress, 'host' | 'port'>;
  isEditable: boolean;
  onSubmit: (address: WifiAddress) => void;
}

export function WifiForm({
  initialAddress,
  isEditable,
  onSubmit,
}: WifiFormProps): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(wifiAddressFormSchema),
    values: {host: initialAddress.host, port: String(initialAddress.port)},
  });
  return (
    <View style={[layoutStyles.pageMargin, styles.form]}>
      <View style={layoutStyles.fieldRow}>
        <FormTextField
          control={control}
          name="host"
          label={t('connect.wifi.host')}
          editable={isEditable}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.host}
        />
        <FormTextField
          control={control}
          name="port"
          label={t('connect.wifi.port')}
          editable={isEditable}
          keyboardType="number-pad"
          style={layoutStyles.fill}
        />
      </View>
      {isEditable && (
        <>
          <AppText variant="caption" color="secondaryText">
            {t('connect.wifi.hint')}
          </AppText>
          <Button
            label={t('connect.connect')}
            onPress={handleSubmit(address =>
              onSubmit({transport: 'wifi', ...address}),
            )}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.md, paddingTop: SPACING.lg},
  host: {flex: 2.2},
});
