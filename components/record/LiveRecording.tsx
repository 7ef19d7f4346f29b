import Flag from 'lucide-react-native/icons/flag';
import Square from 'lucide-react-native/icons/square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Datalog} from '../../models/datalog';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {markTrigger, stopRecording} from '../../store/recording-thunks';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {Button} from '../common/Button';
import {Screen} from '../common/Screen';
import {useWindowLayout} from '../common/use-window-layout';
import {ReconnectingNotice} from '../connect/ReconnectingNotice';
import {LiveTileGrid} from './LiveTileGrid';
import {RecordingStatus} from './RecordingStatus';

interface LiveRecordingProps {
  datalog: Datalog;
}

export function LiveRecording({datalog}: LiveRecordingProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isShort} = useWindowLayout();
  const interruption = useAppSelector(state => state.recording.interruption);

  const status = (
    <View style={styles.column}>
      <RecordingStatus datalog={datalog} />
      {interruption && <ReconnectingNotice interruption={interruption} />}
    </View>
  );
  const buttons = (
    <View style={isShort ? styles.column : layoutStyles.row}>
      <Button
        isLarge
        variant="secondary"
        icon={Flag}
        label={t('record.markTrigger')}
        isDisabled={interruption !== null}
        onPress={() => dispatch(markTrigger())}
        style={!isShort && layoutStyles.fill}
      />
      <Button
        isLarge
        icon={Square}
        label={t('record.stop')}
        onPress={() => dispatch(stopRecording())}
        style={!isShort && layoutStyles.fill}
      />
    </View>
  );

  return (
    <Screen isFullWidth title={datalog.groupName ?? datalog.name}>
      <View style={[styles.page, isShort && styles.landscapePage]}>
        {!isShort && status}
        <LiveTileGrid datalog={datalog} />
        <View style={isShort && styles.sidePanel}>
          {isShort && status}
          {buttons}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, gap: 10, paddingHorizontal: PAGE_MARGIN, paddingVertical: 10},
  landscapePage: {flexDirection: 'row', gap: SPACING.lg},
  sidePanel: {width: '32%', justifyContent: 'space-between'},
  column: {gap: SPACING.sm},
});
