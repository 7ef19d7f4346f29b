import {z} from 'zod';

/*
 * A sample file is one ASCII JSON document that is only ever appended to:
 *
 *   {"formatVersion":1,"channelIds":["pid-0C","pid-0D"],"blocks":[
 *   [[0,100],[812.5,820],[0,100],[0,0]]
 *   ,[[1000,1100],[900,1010],[1000,1100],[1,3]]
 *   ]}
 *
 * Each block is one line with a column of times and a column of values per channel.
 * A line counts once its newline is written, so a file that was cut short is still readable.
 */

export const SAMPLE_FILE_FORMAT_VERSION = 1;
export const CLOSING_BRACKETS = ']}';

export const sampleFileHeaderSchema = z.object({
  formatVersion: z.literal(SAMPLE_FILE_FORMAT_VERSION),
  channelIds: z.array(z.string()),
});

/** One channel's samples in a block. Times are integers that never decrease; values are finite. */
export interface SampleColumns {
  timesMs: number[];
  values: number[];
}

/** One entry per channel, in the order of the header's `channelIds`. */
export type SampleBlock = SampleColumns[];
