import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_PARAMETER_COUNT} from '../../models/parameter-group';
import {getPidDef} from '../../models/pid-catalogue';
import {LIMIT_NAMES} from '../../models/range';
import {layoutStyles} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {LIMIT_COLUMN_WIDTH, ParameterRow} from './ParameterRow';
import {ReorderableList, type ReorderableListHandle} from './ReorderableList';
import type {GroupForm} from './use-group-form';

interface ParameterListProps {
  ref: Ref<ReorderableListHandle>;
  form: GroupForm;
}

export function ParameterList({ref, form}: ParameterListProps): ReactElement {
  const {t} = useTranslation();
  const {seriesColors} = useTheme();
  const {parameters, units} = form;

  const rows = parameters.map((parameter, index) => ({
    key: parameter.pid,
    name: getPidDef(parameter.pid).name,
    content: (
      <ParameterRow
        parameter={parameter}
        units={units}
        color={seriesColors[index]}
        isSubmitted={form.formState.isSubmitted}
        onChange={fields => form.updateParameter(parameter.pid, fields)}
        onRemove={() => form.removeParameter(parameter.pid)}
      />
    ),
  }));

  return (
    <>
      <View style={[layoutStyles.row, layoutStyles.pageMargin]}>
        <AppText
          variant="label"
          color="accent"
          role="heading"
          style={layoutStyles.fill}
        >
          {t('groups.editor.parameters', {
            parameterCount: parameters.length,
            limit: MAX_PARAMETER_COUNT,
          })}
        </AppText>
        {LIMIT_NAMES.map(limitName => (
          <AppText
            key={limitName}
            aria-hidden
            variant="label"
            color="accent"
            style={styles.columnTitle}
          >
            {t(`range.${limitName}`)}
          </AppText>
        ))}
      </View>
      <ReorderableList ref={ref} rows={rows} onMove={form.moveParameter} />
      <AppText
        variant="caption"
        color="secondaryText"
        style={layoutStyles.pageSection}
      >
        {t('groups.editor.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  columnTitle: {width: LIMIT_COLUMN_WIDTH, textAlign: 'center'},
});
