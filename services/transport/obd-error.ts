const DESCRIPTIONS = {
  bluetoothDenied: 'Bluetooth permission denied',
  bluetoothOff: 'Bluetooth is off',
  bluetoothUnsupported: 'Bluetooth LE is not supported',
  scanFailed: 'Bluetooth scan failed',
  connectFailed: 'Connection failed',
  notAnAdapter: 'Device is not an ELM327 adapter',
  timeout: 'Adapter not responding',
  linkLost: 'Connection lost',
  ignitionOff: 'Ignition on?',
  adapterFault: 'Adapter reported an error',
};

export type ObdErrorKind = keyof typeof DESCRIPTIONS;

/** A failure of the link, the adapter or the vehicle. `kind` selects the message that the user sees. */
export class ObdError extends Error {
  constructor(
    readonly kind: ObdErrorKind,
    context: Record<string, string | number> = {},
  ) {
    const details = Object.entries(context).map(
      ([name, value]) => `${name}=${JSON.stringify(value)}`,
    );
    super(
      details.length > 0
        ? `${DESCRIPTIONS[kind]} (${details.join(', ')})`
        : DESCRIPTIONS[kind],
    );
  }
}

export function getObdErrorKind(error: unknown): ObdErrorKind | null {
  return error instanceof ObdError ? error.kind : null;
}
