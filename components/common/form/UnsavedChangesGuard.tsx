import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {DiscardDialog} from '../overlay/DiscardDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Leaves the screen, without asking, once true. */
  isSaved: boolean;
}

/** Asks before the user leaves a screen whose form has edits. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges && !isSaved, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
