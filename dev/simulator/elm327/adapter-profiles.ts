type ErrorLine = '?' | 'NO DATA';

/** The ways in which an adapter departs from a genuine ELM327. */
export interface AdapterQuirks {
  /** The response to any request with a response count digit. */
  countError?: ErrorLine;
  /** The response to any service 01 request for several PIDs. */
  multiPidError?: ErrorLine;
  /** The response to a request that has both, although each works alone. */
  multiPidWithCountError?: ErrorLine;
  returnsFirstPidOnly?: boolean;
  /** `ATSH` answers OK, but requests stay functional. */
  ignoresHeader?: boolean;
  /** Requests return NO DATA until the functional header is restored. */
  dropsPhysicalRequests?: boolean;
  /** `ATE0` and `ATS0` answer OK and change nothing. */
  keepsEchoAndSpaces?: boolean;
  insertsNulBytes?: boolean;
  splitsPackets?: boolean;
  /** Every third service 01 response starts with a frame for another PID. */
  addsUnrequestedFrames?: boolean;
  isTransmissionFirst?: boolean;
}

export const QUIRKS_BY_PROFILE = {
  genuine: {},
  'count-rejected': {countError: '?'},
  'count-no-data': {countError: 'NO DATA'},
  'multi-pid-rejected': {multiPidError: '?'},
  'multi-pid-no-data': {multiPidError: 'NO DATA'},
  'first-pid-only': {returnsFirstPidOnly: true},
  'combination-rejected': {multiPidWithCountError: 'NO DATA'},
  'header-ignored': {ignoresHeader: true},
  'header-no-data': {dropsPhysicalRequests: true},
  'echo-and-spaces': {keepsEchoAndSpaces: true},
  'nul-bytes': {insertsNulBytes: true},
  'split-packets': {splitsPackets: true},
  'unrequested-frames': {addsUnrequestedFrames: true},
  // The order matters only while both ECUs answer, which a physical header would prevent.
  'transmission-first': {isTransmissionFirst: true, ignoresHeader: true},
} satisfies Record<string, AdapterQuirks>;

export type ProfileName = keyof typeof QUIRKS_BY_PROFILE;
export const PROFILE_NAMES = Object.keys(QUIRKS_BY_PROFILE) as ProfileName[];

/** Elm never released v1.5, the version that most clones report. */
export function getBanner(profile: ProfileName): string {
  return profile === 'genuine' ? 'ELM327 v2.2' : 'ELM327 v1.5';
}
