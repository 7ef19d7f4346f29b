import Maximize from 'lucide-react-native/icons/maximize-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Datalog} from '../../models/datalog';
import type {SeriesByChannelId} from '../../models/series';
import {HeaderButton} from '../common/HeaderButton';
import {Screen} from '../common/Screen';
import {useWindowLayout} from '../common/use-window-layout';
import {DatalogChart} from './DatalogChart';
import {ExportButton} from './ExportButton';
import {FullScreenFrame} from './FullScreenFrame';
import {ReadoutGrid} from './ReadoutGrid';
import {SummaryBar} from './SummaryBar';
import {useFullScreen} from './use-full-screen';
import {useViewer} from './use-viewer';
import {ViewerLayout} from './ViewerLayout';
import {ViewerSheet, type SheetRequest} from './ViewerSheet';
import {ViewerToolbar} from './ViewerToolbar';

interface DatalogViewerProps {
  datalog: Datalog;
  storedSeries: SeriesByChannelId;
}

export function DatalogViewer({
  datalog,
  storedSeries,
}: DatalogViewerProps): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useWindowLayout();
  const viewer = useViewer(datalog, storedSeries);
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const [previewedChanges, setPreviewedChanges] = useState<Partial<Datalog>>();

  function closeSheet(): void {
    setSheet(null);
    setPreviewedChanges(undefined);
  }

  const content = (
    <ViewerLayout
      summary={
        !isFullScreen && <SummaryBar viewer={viewer} onOpenSheet={setSheet} />
      }
      chart={
        <DatalogChart
          viewer={viewer}
          previewedChanges={previewedChanges}
          onExitFullScreen={
            isFullScreen ? () => setIsFullScreen(false) : undefined
          }
        />
      }
      readouts={
        <ReadoutGrid
          viewer={viewer}
          onEditRange={channel => setSheet({name: 'range', channel})}
        />
      }
      isPreviewing={sheet?.name === 'dynoSync' || sheet?.name === 'range'}
    />
  );
  const toolbar = (
    <ViewerToolbar
      datalogId={datalog.id}
      isInHeader={isShort}
      onOpenSheet={setSheet}
    />
  );
  const headerButtons = (
    <>
      {isShort && toolbar}
      <HeaderButton
        icon={Maximize}
        label={t('viewer.fullScreen.enter')}
        onPress={() => setIsFullScreen(true)}
      />
      <ExportButton datalogId={datalog.id} />
    </>
  );

  return (
    <>
      {isFullScreen ? (
        <FullScreenFrame>{content}</FullScreenFrame>
      ) : (
        <Screen title={datalog.name} actions={headerButtons} isFullWidth>
          {content}
          {!isShort && toolbar}
        </Screen>
      )}
      {sheet && (
        <ViewerSheet
          request={sheet}
          viewer={viewer}
          onPreview={setPreviewedChanges}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
