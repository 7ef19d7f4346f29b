import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Datalog} from '../../models/datalog';
import {Button} from '../common/Button';
import {DeleteLogDialog} from '../logs/DeleteLogDialog';

export function DeleteLogButton({datalog}: {datalog: Datalog}): ReactElement {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={t('viewer.load.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteLogDialog
          datalog={datalog}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
