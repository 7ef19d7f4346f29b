import clamp from 'lodash-es/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_SAMPLE_RATE_HZ, MIN_SAMPLE_RATE_HZ} from '../../models/settings';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {FieldFrame} from '../common/form/FieldFrame';
import {Slider, type SliderThumb} from '../common/form/Slider';
import {IconButton} from '../common/IconButton';

const RATE_SPAN_HZ = MAX_SAMPLE_RATE_HZ - MIN_SAMPLE_RATE_HZ;

interface SampleRateFieldProps {
  maxHz: number;
  onChange: (maxHz: number) => void;
}

export function SampleRateField({
  maxHz,
  onChange,
}: SampleRateFieldProps): ReactElement {
  const {t} = useTranslation();

  function changeRate(rateHz: number): void {
    const newMaxHz = clamp(
      Math.round(rateHz),
      MIN_SAMPLE_RATE_HZ,
      MAX_SAMPLE_RATE_HZ,
    );
    if (newMaxHz !== maxHz) {
      onChange(newMaxHz);
    }
  }

  const thumb: SliderThumb = {
    label: t('settings.sampleRate.label'),
    valueText: `${maxHz} Hz`,
    fraction: (maxHz - MIN_SAMPLE_RATE_HZ) / RATE_SPAN_HZ,
    onMove: fraction =>
      changeRate(MIN_SAMPLE_RATE_HZ + fraction * RATE_SPAN_HZ),
    onStep: direction => changeRate(maxHz + direction),
  };

  return (
    <FieldFrame label={thumb.label}>
      <Card style={styles.card}>
        <View style={layoutStyles.row}>
          <AppText variant="number" style={layoutStyles.fill}>
            {thumb.valueText}
          </AppText>
          <IconButton
            icon={Minus}
            label={t('settings.sampleRate.lower')}
            isDisabled={maxHz === MIN_SAMPLE_RATE_HZ}
            onPress={() => thumb.onStep(-1)}
          />
          <IconButton
            icon={Plus}
            label={t('settings.sampleRate.raise')}
            isDisabled={maxHz === MAX_SAMPLE_RATE_HZ}
            onPress={() => thumb.onStep(1)}
          />
        </View>
        <Slider thumbs={[thumb]} />
      </Card>
      <AppText variant="caption" color="secondaryText">
        {t('settings.sampleRate.hint')}
      </AppText>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xs},
});
