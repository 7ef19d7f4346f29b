import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SyncFormValues} from '../../models/viewer/sync-form';
import {layoutStyles} from '../../stylesheets/layout';
import {FieldFrame} from '../common/form/FieldFrame';
import {SegmentedControl} from '../common/form/SegmentedControl';
import {SelectField} from '../common/form/SelectField';
import type {Viewer} from '../viewer/use-viewer';

interface ConditionFieldsProps {
  viewer: Viewer;
  control: Control<SyncFormValues>;
}

/** The parameter and the operator of a value trigger. */
export function ConditionFields({
  viewer: {datalog, channels},
  control,
}: ConditionFieldsProps): ReactElement {
  const {t} = useTranslation();
  const channelField = useController({control, name: 'channelId'}).field;
  const operatorField = useController({control, name: 'operator'}).field;
  // Of an imported log's hundreds of own channels, only the displayed ones are offered.
  const offeredIds = [
    channelField.value,
    ...datalog.viewer.displayedChannelIds,
  ];
  const channelOptions = channels
    .filter(({id, pid}) => pid !== null || offeredIds.includes(id))
    .map(({id, name}) => ({value: id, label: name}));

  return (
    <View style={layoutStyles.fieldRow}>
      <SelectField
        label={t('viewer.sync.parameter')}
        options={channelOptions}
        value={channelField.value}
        onChange={channelField.onChange}
        style={layoutStyles.fill}
      />
      <FieldFrame label={t('viewer.sync.operator')} style={layoutStyles.fill}>
        <SegmentedControl
          options={[
            {value: 'gt', label: t('viewer.sync.gt')},
            {value: 'lt', label: t('viewer.sync.lt')},
          ]}
          value={operatorField.value}
          onChange={operatorField.onChange}
        />
      </FieldFrame>
    </View>
  );
}
