import {createCopyName} from '../models/copy-name';
import type {GroupFields, ParameterGroup} from '../models/parameter-group';
import type {Range} from '../models/range';
import {
  createId,
  createTimestamp,
  MAX_NAME_LENGTH,
} from '../models/record-fields';
import type {AppThunk} from './app-store';

export function saveGroup(groupId: string, fields: GroupFields): AppThunk {
  return (_dispatch, _getState, {storage}) => {
    storage.repositories.groups.saveRecord({
      ...fields,
      id: groupId,
      updatedAt: createTimestamp(),
    });
  };
}

export function duplicateGroup(group: ParameterGroup): AppThunk {
  return (dispatch, _getState, {storage}) => {
    const takenNames = storage.repositories.groups
      .getAll()
      .map(({name}) => name);
    dispatch(
      saveGroup(createId(), {
        ...group,
        name: createCopyName(group.name, takenNames, MAX_NAME_LENGTH),
      }),
    );
  };
}

export function saveGroupRange(
  group: ParameterGroup,
  pid: number,
  range: Range,
): AppThunk {
  const parameters = group.parameters.map(parameter =>
    parameter.pid === pid ? {pid, ...range} : parameter,
  );
  return saveGroup(group.id, {...group, parameters});
}

/** Deletes a group and keeps its datalogs, in the units that they were displayed in. */
export function deleteGroup({id, units}: ParameterGroup): AppThunk {
  return (_dispatch, _getState, {storage}) => {
    const {datalogs, groups} = storage.repositories;
    datalogs.updateMatchingRecords(({groupId}) => groupId === id, {
      groupId: null,
      units,
    });
    groups.deleteRecord(id);
  };
}
