import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderButton} from './HeaderButton';
import {DeleteDialog} from './overlay/DeleteDialog';

interface DeleteHeaderButtonProps {
  /** The confirmation's title and message. */
  title: string;
  message: string;
  failureTitle: string;
  onDelete: () => void;
}

/** Deletes the record that a screen shows, after a confirmation, and leaves the screen. */
export function DeleteHeaderButton({
  title,
  message,
  failureTitle,
  onDelete,
}: DeleteHeaderButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAndLeave(): void {
    onDelete();
    navigation.goBack();
  }

  return (
    <>
      <HeaderButton
        icon={Trash}
        label={t('common.actions.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={title}
          message={message}
          failureTitle={failureTitle}
          onDelete={deleteAndLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
