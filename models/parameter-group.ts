import {z} from 'zod';
import {isRangeOrdered, rangeSchema} from './range';
import {
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  timestampSchema,
} from './record-fields';
import {unitSystemSchema} from './units';

export const MAX_PARAMETER_COUNT = 10;

export const groupParameterSchema = rangeSchema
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

/** Returns "Road test (2)", with the lowest free number, shortened to `MAX_NAME_LENGTH`. */
export function createCopyName(name: string, takenNames: string[]): string {
  const baseName = name.replace(/ \(\d{1,2}\)$/, '');
  for (let copyNumber = 2; ; copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const copyName =
      baseName.slice(0, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    if (!takenNames.includes(copyName)) {
      return copyName;
    }
  }
}
