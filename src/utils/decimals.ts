import { groupDigits } from './money';

/** Formats `value` as `1 150,5`, with at most `maxDecimals` decimals and no trailing zeros. */
export function formatDecimal(value: number, maxDecimals: number, minDecimals = 0): string {
  const [integer = '', fraction = ''] = Math.abs(value).toFixed(maxDecimals).split('.');
  const decimals = fraction.replace(/0+$/, '').padEnd(minDecimals, '0');
  return `${value < 0 ? '−' : ''}${groupDigits(Number(integer))}${decimals && `,${decimals}`}`;
}

/** Returns the number in typed `text`, or NaN if it has more than `maxDecimals` decimals. */
export function parseDecimal(text: string, maxDecimals: number): number {
  const match = /^(\d+)(?:[.,](\d*))?$/.exec(text.replace(/\s/g, ''));
  const fraction = match?.[2] ?? '';
  return match && fraction.length <= maxDecimals ? Number(`${match[1]}.${fraction}`) : NaN;
}
