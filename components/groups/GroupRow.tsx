import {useNavigation} from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_PARAMETER_COUNT,
  type ParameterGroup,
} from '../../models/parameter-group';
import {getPidDef} from '../../models/pid-catalogue';
import {deleteGroup, duplicateGroup} from '../../store/group-thunks';
import {useAppDispatch} from '../../store/hooks';
import {joinDetails} from '../../translation/formatter';
import {IconButton} from '../common/IconButton';
import {SwipeToDeleteRow} from '../common/list/SwipeToDeleteRow';
import {ActionSheet} from '../common/overlay/ActionSheet';
import {DeleteDialog} from '../common/overlay/DeleteDialog';
import {useGuardedAction} from '../common/use-guarded-action';
import {GroupThumbnail} from './GroupThumbnail';

export function GroupRow({group}: {group: ParameterGroup}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const [overlay, setOverlay] = useState<'actions' | 'delete' | null>(null);
  const {id: groupId, name, units, parameters} = group;

  const openEditor = (): void => navigation.navigate('GroupEditor', {groupId});
  const openRecord = (): void => navigation.navigate('Record', {groupId});
  const requestDeletion = (): void => setOverlay('delete');
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      <SwipeToDeleteRow
        title={name}
        subtitle={joinDetails(
          t('groups.parameterCount', {
            parameterCount: parameters.length,
            limit: MAX_PARAMETER_COUNT,
          }),
          t(`common.units.${units}`),
        )}
        leading={<GroupThumbnail parameterCount={parameters.length} />}
        actions={
          <>
            <IconButton
              icon={CircleDot}
              color="accent"
              label={t('groups.recordWith', {name})}
              onPress={openRecord}
            />
            <IconButton
              icon={Ellipsis}
              color="secondaryText"
              label={t('groups.actionsFor', {name})}
              onPress={() => setOverlay('actions')}
            />
          </>
        }
        onPress={openEditor}
        onDelete={requestDeletion}
      />
      {overlay === 'actions' && (
        <ActionSheet
          title={name}
          subtitle={joinDetails(
            ...parameters.map(({pid}) => getPidDef(pid).name),
          )}
          actions={[
            {label: t('groups.record'), icon: CircleDot, onPress: openRecord},
            {
              label: t('common.actions.edit'),
              icon: Pencil,
              onPress: openEditor,
            },
            {
              label: t('common.actions.duplicate'),
              icon: Copy,
              onPress: () => runAction(() => dispatch(duplicateGroup(group))),
            },
            {
              label: t('common.actions.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: requestDeletion,
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteDialog
          title={t('groups.deleteTitle', {name})}
          message={t('groups.deleteMessage')}
          failureTitle={t('groups.deleteFailed')}
          onDelete={() => dispatch(deleteGroup(group))}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
