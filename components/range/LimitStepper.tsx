import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LimitName} from '../../models/range';
import {layoutStyles} from '../../stylesheets/layout';
import {joinDetails} from '../../translation/formatter';
import {FieldFrame, useFieldBoxStyles} from '../common/form/FieldFrame';
import {IconButton} from '../common/IconButton';
import {LimitInput} from './LimitInput';

interface LimitStepperProps {
  limitName: LimitName;
  text: string;
  unit: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
}

export function LimitStepper({
  limitName,
  text,
  unit,
  isInvalid,
  onChangeText,
  onStep,
}: LimitStepperProps): ReactElement {
  const {t} = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const limit = t(`range.${limitName}`);
  return (
    <FieldFrame label={joinDetails(limit, unit)} style={layoutStyles.fill}>
      <View
        style={[
          boxStyles.box,
          styles.box,
          isFocused && boxStyles.focused,
          isInvalid && boxStyles.invalid,
        ]}
      >
        <IconButton
          icon={Minus}
          label={t('range.decrease', {limit})}
          onPress={() => onStep(-1)}
        />
        <LimitInput
          aria-label={limit}
          value={text}
          maxFontSize={24}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={layoutStyles.centeredText}
        />
        <IconButton
          icon={Plus}
          label={t('range.increase', {limit})}
          onPress={() => onStep(1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {minHeight: 52, gap: 0, paddingHorizontal: 0},
});
