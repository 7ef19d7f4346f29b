import compact from 'lodash-es/compact';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type Interval, mergeIntervals} from '../../models/interval';
import {LIMIT_NAMES, type LimitName} from '../../models/range';
import {
  createRangeAxis,
  fitLimits,
  stepLimit,
} from '../../models/range-editing/range-axis';
import {
  createLimitField,
  createRangeFields,
  parseRangeFields,
  type ParsedRange,
  type RangeFields,
} from '../../models/range-editing/range-fields';
import {getDisplayUnit} from '../../models/units';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {SwitchRow} from '../common/form/SwitchRow';
import {LimitStepper} from './LimitStepper';
import {
  getSampleExtent,
  type RangeSamples,
  type RangeSubject,
} from './range-subject';
import {RangeHistogram} from './RangeHistogram';
import {RangeMessages} from './RangeMessages';
import {RangeSlider} from './RangeSlider';
import {ViolationShare} from './ViolationShare';

interface RangeEditorProps {
  subject: RangeSubject;
  samples: RangeSamples;
  initialFields: RangeFields;
  histogramHeight: number;
  onChange: (parsedRange: ParsedRange) => void;
}

/** The range sheet's controls, which all edit one set of fields. */
export function RangeEditor({
  subject: {pid, color, format, defaultLimits, reportableRange},
  samples,
  initialFields,
  histogramHeight,
  onChange,
}: RangeEditorProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [fields, setFields] = useState(initialFields);
  const parsedRange = parseRangeFields(fields, format);
  const {range, errors} = parsedRange;
  const [initialRange] = useState(range);
  // Ignores the slider's own edits, which would rescale the axis during a drag.
  const [axisLimits, setAxisLimits] = useState<Interval>(range);
  const extent = getSampleExtent(samples);
  const typicalRange = mergeIntervals(
    compact([defaultLimits, initialRange, extent]),
  );
  const axis = createRangeAxis(
    typicalRange,
    axisLimits,
    reportableRange,
    format,
  );

  function updateFields(
    changes: Partial<RangeFields>,
    {keepsAxis = false} = {},
  ): void {
    const nextFields = {...fields, ...changes};
    const nextParsedRange = parseRangeFields(nextFields, format);
    setFields(nextFields);
    onChange(nextParsedRange);
    if (!keepsAxis) {
      setAxisLimits(nextParsedRange.range);
    }
  }

  function handleSlide(limitName: LimitName, value: number): void {
    if (value !== range[limitName]) {
      updateFields(
        {[limitName]: createLimitField(value, format)},
        {keepsAxis: true},
      );
    }
  }

  function handleStep(limitName: LimitName, direction: 1 | -1): void {
    const value = stepLimit(range, limitName, direction, axis);
    updateFields({[limitName]: createLimitField(value, format)});
  }

  function applyLimits({min, max}: Interval): void {
    updateFields(createRangeFields({...range, min, max}, format));
  }

  return (
    <View>
      {extent && (
        <AppText variant="label" color="accent" style={styles.title}>
          {`${samples.title}: ${formatter.formatInterval(extent, format, format.units)}`}
        </AppText>
      )}
      <RangeHistogram
        samples={samples}
        axis={axis}
        range={range}
        color={color}
        height={histogramHeight}
      />
      <RangeSlider pid={pid} axis={axis} range={range} onChange={handleSlide} />
      <View style={[layoutStyles.fieldRow, styles.steppers]}>
        {LIMIT_NAMES.map(limitName => (
          <LimitStepper
            key={limitName}
            limitName={limitName}
            text={fields[limitName].text}
            unit={getDisplayUnit(format, format.units)}
            isInvalid={errors[limitName] !== undefined}
            onChangeText={text =>
              updateFields({[limitName]: {...fields[limitName], text}})
            }
            onStep={direction => handleStep(limitName, direction)}
          />
        ))}
      </View>
      <RangeMessages
        parsedRange={parsedRange}
        reportableRange={reportableRange}
        format={format}
      />
      <View style={layoutStyles.fieldRow}>
        <SwitchRow
          label={t('range.alertBelow')}
          value={fields.alertBelow}
          onChange={alertBelow => updateFields({alertBelow})}
          style={layoutStyles.fill}
        />
        <SwitchRow
          label={t('range.alertAbove')}
          value={fields.alertAbove}
          onChange={alertAbove => updateFields({alertAbove})}
          style={layoutStyles.fill}
        />
      </View>
      <View style={styles.presets}>
        <Chip
          label={t('range.default')}
          onPress={() => applyLimits(defaultLimits)}
        />
        {extent && (
          <Chip
            label={samples.fitLabel}
            onPress={() =>
              applyLimits(fitLimits(extent, reportableRange, format))
            }
          />
        )}
        {pid !== null && (
          <Chip
            label={t('range.fullRange')}
            onPress={() => applyLimits(reportableRange)}
          />
        )}
      </View>
      {samples.summaries.length > 0 && (
        <ViolationShare samples={samples} range={range} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {marginBottom: SPACING.sm},
  steppers: {marginVertical: SPACING.xs},
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
