import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../services/errors';
import {useAppDispatch} from '../../store/hooks';
import {showAlert} from '../../store/messages-slice';

type RunAction = (
  action: () => unknown,
  failureTitle?: string,
) => Promise<void>;

/** Returns a function that runs a user's action and shows an alert if it throws or rejects. */
export function useGuardedAction(): RunAction {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return useCallback(
    async (action, failureTitle = t('common.errors.saveTitle')) => {
      try {
        await action();
      } catch (error) {
        const message = t('common.errors.actionMessage', {
          detail: getErrorMessage(error),
        });
        dispatch(showAlert({title: failureTitle, message}));
      }
    },
    [dispatch, t],
  );
}
