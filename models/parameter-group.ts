import {z} from 'zod';
import {isRangeOrdered, rangeSchema} from './range';
import {idSchema, nameSchema, timestampSchema} from './record-fields';
import {unitSystemSchema} from './units';

export const MAX_PARAMETER_COUNT = 10;

const groupParameterSchema = rangeSchema
  .extend({pid: z.int()})
  .refine(isRangeOrdered);
export type GroupParameter = z.infer<typeof groupParameterSchema>;

function hasUniquePids(parameters: GroupParameter[]): boolean {
  return new Set(parameters.map(({pid}) => pid)).size === parameters.length;
}

export const parameterGroupSchema = z.object({
  id: idSchema,
  name: nameSchema,
  units: unitSystemSchema,
  /** A parameter's index is its position, which also selects its colour. */
  parameters: z
    .array(groupParameterSchema)
    .min(1)
    .max(MAX_PARAMETER_COUNT)
    .refine(hasUniquePids),
  updatedAt: timestampSchema,
});
export type ParameterGroup = z.infer<typeof parameterGroupSchema>;

export type GroupFields = Pick<ParameterGroup, 'name' | 'units' | 'parameters'>;
