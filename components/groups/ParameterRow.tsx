import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ParameterDraft} from '../../models/groups/group-form';
import {LIMIT_NAMES, type LimitName} from '../../models/range';
import {
  parseRangeFields,
  type RangeFields,
} from '../../models/range-editing/range-fields';
import {getDisplayUnit, type UnitSystem} from '../../models/units';
import {
  layoutStyles,
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/layout';
import {joinDetails} from '../../translation/formatter';
import {AppText} from '../common/AppText';
import {ColorBar} from '../common/ColorBar';
import {useFieldBoxStyles} from '../common/form/FieldFrame';
import {Touchable} from '../common/Touchable';
import {LimitInput} from '../range/LimitInput';
import {RangeMessages} from '../range/RangeMessages';
import {ParameterRangeSheet} from './ParameterRangeSheet';
import {usePidInfo} from './use-pid-info';

export const LIMIT_COLUMN_WIDTH = 68;

interface ParameterRowProps {
  parameter: ParameterDraft;
  units: UnitSystem;
  color: string;
  isSubmitted: boolean;
  onChange: (fields: RangeFields) => void;
  onRemove: () => void;
}

export function ParameterRow({
  parameter: {pid, fields},
  units,
  color,
  isSubmitted,
  onChange,
  onRemove,
}: ParameterRowProps): ReactElement {
  const {t} = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const {pidDef, support, format, reportableRange} = usePidInfo(pid, units);
  const [focusedLimitName, setFocusedLimitName] = useState<LimitName | null>(
    null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {name} = pidDef;
  const isUnsupported = support === 'unsupported';
  const parsedRange = parseRangeFields(fields, format);
  // A half-typed number is not an error yet.
  const showsErrors = isSubmitted || focusedLimitName === null;

  function describeAlerts(): string | null {
    if (fields.alertBelow) {
      return fields.alertAbove ? null : t('groups.editor.alertBelowOnly');
    }
    return fields.alertAbove
      ? t('groups.editor.alertAboveOnly')
      : t('groups.editor.noAlerts');
  }

  return (
    <View style={styles.row}>
      <View style={layoutStyles.row}>
        <Touchable
          aria-label={t('groups.editor.editRange', {name})}
          onPress={() => setIsSheetOpen(true)}
          style={[layoutStyles.row, styles.nameButton]}
        >
          <ColorBar color={color} height={34} />
          <View style={layoutStyles.fill}>
            <AppText variant="strong">{name}</AppText>
            <AppText
              variant="caption"
              color={isUnsupported ? 'warning' : 'secondaryText'}
            >
              {joinDetails(
                getDisplayUnit(pidDef, units),
                isUnsupported
                  ? t('groups.support.unsupported')
                  : describeAlerts(),
              )}
            </AppText>
          </View>
        </Touchable>
        {LIMIT_NAMES.map(limitName => (
          <View
            key={limitName}
            style={[
              boxStyles.box,
              styles.limitBox,
              limitName === focusedLimitName && boxStyles.focused,
              showsErrors && parsedRange.errors[limitName] && boxStyles.invalid,
            ]}
          >
            <LimitInput
              aria-label={t(`groups.editor.${limitName}Field`, {name})}
              value={fields[limitName].text}
              maxFontSize={18}
              onChangeText={text =>
                onChange({...fields, [limitName]: {...fields[limitName], text}})
              }
              onFocus={() => setFocusedLimitName(limitName)}
              onBlur={() => setFocusedLimitName(null)}
              style={[styles.rightAligned, styles.limitInput]}
            />
          </View>
        ))}
      </View>
      {showsErrors && (
        <RangeMessages
          parsedRange={parsedRange}
          reportableRange={reportableRange}
          format={format}
          style={styles.rightAligned}
        />
      )}
      {isSheetOpen && (
        <ParameterRangeSheet
          parameter={{pid, fields}}
          units={units}
          color={color}
          onChange={onChange}
          onRemove={onRemove}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingRight: PAGE_MARGIN,
  },
  nameButton: {flex: 1, minHeight: TOUCH_TARGET_SIZE},
  limitBox: {width: LIMIT_COLUMN_WIDTH, paddingHorizontal: 0},
  limitInput: {marginRight: SPACING.sm},
  rightAligned: {textAlign: 'right'},
});
