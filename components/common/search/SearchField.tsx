import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {layoutStyles} from '../../../stylesheets/layout';
import {AppTextInput} from '../form/AppTextInput';
import {useFieldBoxStyles} from '../form/FieldFrame';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  style,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const boxStyles = useFieldBoxStyles();
  return (
    <View style={[boxStyles.box, styles.box, style]}>
      <Icon icon={Search} color="secondaryText" size={18} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={layoutStyles.fill}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.actions.clearSearch')}
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {paddingRight: 0},
});
