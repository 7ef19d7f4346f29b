import {summarizeCodes} from '../../../components/diagnostics/scan-text';
import {initializeTranslation} from '../../../translation';

const EMPTY = {status: 'complete', codes: []};

beforeAll(() => initializeTranslation({languageTags: ['en-GB']}));

it.each([
  [EMPTY, 'No fault codes'],
  [{status: 'complete', codes: ['P0171']}, 'P0171'],
  [{status: 'unsupported', codes: []}, 'No stored codes'],
  [{status: 'failed', codes: []}, 'Incomplete scan'],
  [{status: 'failed', codes: ['P0171']}, 'Incomplete scan · P0171'],
])(
  'summarises a scan with the pending list %j as "%s"',
  (pending, expected) => {
    const codeLists = {stored: EMPTY, pending, permanent: EMPTY};
    expect(summarizeCodes([{codeLists}])).toBe(expected);
  },
);
