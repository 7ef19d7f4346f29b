export function formatHex(value: number, digitCount = 2): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

export function formatHexBytes(bytes: number[]): string {
  return bytes.map(byte => formatHex(byte)).join('');
}

export function parseHexBytes(hexText: string): number[] {
  return (hexText.match(/../g) ?? []).map(digits => parseInt(digits, 16));
}
