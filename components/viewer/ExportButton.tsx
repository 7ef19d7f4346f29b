import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderButton} from '../common/HeaderButton';
import {DatalogExport} from '../logs/DatalogExport';

export function ExportButton({datalogId}: {datalogId: string}): ReactElement {
  const {t} = useTranslation();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <HeaderButton
        icon={Share}
        label={t('logs.export.action')}
        onPress={() => setIsExporting(true)}
      />
      {isExporting && (
        <DatalogExport
          datalogId={datalogId}
          onDone={() => setIsExporting(false)}
        />
      )}
    </>
  );
}
