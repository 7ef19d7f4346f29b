import {z} from 'zod';
import type {NumberSeparators} from '../number-text';
import type {GroupFields, GroupParameter} from '../parameter-group';
import {getPidDef} from '../pid-catalogue';
import {
  createRangeFields,
  parseRangeFields,
  type LimitFormat,
  type RangeFields,
} from '../range-editing/range-fields';
import {nameSchema} from '../record-fields';
import {unitSystemSchema, type UnitSystem} from '../units';

export interface ParameterDraft {
  pid: number;
  fields: RangeFields;
}

export interface GroupFormValues {
  name: string;
  units: UnitSystem;
  parameters: ParameterDraft[];
}

export function getPidLimitFormat(
  pid: number,
  units: UnitSystem,
  separators: NumberSeparators,
): LimitFormat {
  const {quantity, unit, decimalCount} = getPidDef(pid);
  return {quantity, unit, decimalCount, units, separators};
}

export function createParameterDraft(
  {pid, ...range}: GroupParameter,
  units: UnitSystem,
  separators: NumberSeparators,
): ParameterDraft {
  return {
    pid,
    fields: createRangeFields(range, getPidLimitFormat(pid, units, separators)),
  };
}

/** Converts the editor's values to a group's fields. */
export function createGroupFormSchema(
  separators: NumberSeparators,
): z.ZodType<GroupFields, GroupFormValues> {
  return z
    .object({
      name: nameSchema,
      units: unitSystemSchema,
      parameters: z.array(z.custom<ParameterDraft>()).min(1),
    })
    .transform(({name, units, parameters}, context) => ({
      name,
      units,
      parameters: parameters.map(({pid, fields}, index) => {
        const {isValid, range} = parseRangeFields(
          fields,
          getPidLimitFormat(pid, units, separators),
        );
        if (!isValid) {
          context.addIssue({code: 'custom', path: ['parameters', index]});
        }
        return {pid, ...range};
      }),
    }));
}
