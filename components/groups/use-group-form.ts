import {zodResolver} from '@hookform/resolvers/zod';
import {useCallback, useState} from 'react';
import {useController, useForm, type UseFormReturn} from 'react-hook-form';
import {
  createGroupFormSchema,
  createParameterDraft,
  getPidLimitFormat,
  type GroupFormValues,
  type ParameterDraft,
} from '../../models/groups/group-form';
import {insertItem, moveItem} from '../../models/groups/list-order';
import type {GroupFields, GroupParameter} from '../../models/parameter-group';
import {
  convertRangeFields,
  parseRangeFields,
  type RangeFields,
} from '../../models/range-editing/range-fields';
import type {UnitSystem} from '../../models/units';
import {useAppDispatch} from '../../store/hooks';
import {dismissToast} from '../../store/messages-slice';
import {useFormatter} from '../../translation/formatter-context';

interface Removal {
  parameter: ParameterDraft;
  index: number;
}

export interface GroupForm extends UseFormReturn<
  GroupFormValues,
  unknown,
  GroupFields
> {
  units: UnitSystem;
  parameters: ParameterDraft[];
  /** The removal that can still be undone. */
  removal: Removal | null;
  changeUnits: (units: UnitSystem) => void;
  addParameters: (parameters: GroupParameter[]) => void;
  updateParameter: (pid: number, fields: RangeFields) => void;
  moveParameter: (fromIndex: number, toIndex: number) => void;
  removeParameter: (pid: number) => void;
  undoRemoval: () => void;
  clearRemoval: () => void;
  /** Returns -1 if every range is valid. */
  findInvalidIndex: () => number;
}

/** The group editor's form, with the operations on its parameter list. */
export function useGroupForm(initialGroup: GroupFields): GroupForm {
  const dispatch = useAppDispatch();
  const {locale} = useFormatter();
  const form = useForm({
    resolver: zodResolver(createGroupFormSchema(locale)),
    defaultValues: {
      name: initialGroup.name,
      units: initialGroup.units,
      parameters: initialGroup.parameters.map(parameter =>
        createParameterDraft(parameter, initialGroup.units, locale),
      ),
    },
  });
  const {control} = form;
  const {value: units, onChange: setUnits} = useController({
    control,
    name: 'units',
  }).field;
  const {value: parameters, onChange: setParameters} = useController({
    control,
    name: 'parameters',
  }).field;
  const [removal, setRemoval] = useState<Removal | null>(null);
  const clearRemoval = useCallback(() => setRemoval(null), []);

  return {
    ...form,
    units,
    parameters,
    removal,
    clearRemoval,

    changeUnits(targetUnits) {
      function convertParameter({pid, fields}: ParameterDraft): ParameterDraft {
        const format = getPidLimitFormat(pid, units, locale);
        return {pid, fields: convertRangeFields(fields, format, targetUnits)};
      }
      setUnits(targetUnits);
      setParameters(parameters.map(convertParameter));
      if (removal) {
        setRemoval({
          ...removal,
          parameter: convertParameter(removal.parameter),
        });
      }
    },

    addParameters(addedParameters) {
      const drafts = addedParameters.map(parameter =>
        createParameterDraft(parameter, units, locale),
      );
      setParameters([...parameters, ...drafts]);
      // An undo could now repeat a PID or exceed the parameter limit.
      clearRemoval();
    },

    updateParameter(pid, fields) {
      setParameters(
        parameters.map(parameter =>
          parameter.pid === pid ? {pid, fields} : parameter,
        ),
      );
    },

    moveParameter(fromIndex, toIndex) {
      setParameters(moveItem(parameters, fromIndex, toIndex));
    },

    removeParameter(pid) {
      const index = parameters.findIndex(parameter => parameter.pid === pid);
      // An earlier toast would cover the one that offers Undo.
      dispatch(dismissToast());
      setRemoval({parameter: parameters[index], index});
      setParameters(parameters.filter(parameter => parameter.pid !== pid));
    },

    undoRemoval() {
      if (removal) {
        setParameters(insertItem(parameters, removal.index, removal.parameter));
        clearRemoval();
      }
    },

    findInvalidIndex() {
      return parameters.findIndex(
        ({pid, fields}) =>
          !parseRangeFields(fields, getPidLimitFormat(pid, units, locale))
            .isValid,
      );
    },
  };
}
