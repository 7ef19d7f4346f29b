import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

export const MAX_NAME_LENGTH = 40;

export const idSchema = z.uuid();
export const timestampSchema = z.iso.datetime();

/** The messages are translation keys, which `FormTextField` shows at the field. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'common.validation.nameEmpty')
  .max(MAX_NAME_LENGTH, 'common.validation.nameTooLong');

/** Several times faster than `z.array(z.number())`, which matters when every record loads at launch. */
export const numberArraySchema = z.custom<number[]>(
  value => Array.isArray(value) && value.every(Number.isFinite),
);

export function createId(): string {
  return createUuid();
}

export function createTimestamp(): string {
  return new Date().toISOString();
}
