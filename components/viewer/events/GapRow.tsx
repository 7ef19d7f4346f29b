import Unplug from 'lucide-react-native/icons/unplug';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TimeRange} from '../../../models/datalog';
import {useFormatter} from '../../../translation/formatter-context';
import {Icon} from '../../common/Icon';
import {ListRow} from '../../common/list/ListRow';
import type {ViewerSheetProps} from '../use-viewer';

interface GapRowProps extends ViewerSheetProps {
  gap: TimeRange;
}

export function GapRow({viewer, gap, onClose}: GapRowProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <ListRow
      title={t(`viewer.events.gapTitles.${viewer.datalog.source}`)}
      subtitle={t('viewer.events.timing', {
        time: viewer.formatTime(gap.startMs),
        duration: formatter.formatSeconds(gap.endMs - gap.startMs, 1),
      })}
      leading={<Icon icon={Unplug} color="secondaryText" />}
      onPress={() => {
        viewer.controller.jumpToX(gap.startMs);
        onClose();
      }}
    />
  );
}
