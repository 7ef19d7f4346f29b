import {z} from 'zod';
import {datalogNameSchema, MAX_DATALOG_NAME_LENGTH} from '../datalog';
import {idSchema} from '../record-fields';
import {unitSystemSchema} from '../units';

export const importFormSchema = z.object({
  name: datalogNameSchema,
  vehicleId: idSchema.nullable(),
  units: unitSystemSchema,
  displayedChannelIds: z.array(z.string()),
});
export type ImportForm = z.infer<typeof importFormSchema>;

export function suggestDatalogName(fileName: string): string {
  return fileName.replace(/\.[a-z]+$/i, '').slice(0, MAX_DATALOG_NAME_LENGTH);
}
