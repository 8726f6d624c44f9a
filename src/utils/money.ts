// The fonts lack the narrow no-break space.
const NO_BREAK_SPACE = '\u00a0';

export function groupDigits(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** Formats `kopecks` as a user would type them: `3240,50`. */
export function formatMoneyInput(kopecks: number): string {
  return `${Math.floor(kopecks / 100)},${String(kopecks % 100).padStart(2, '0')}`;
}

export function formatMoney(kopecks: number): string {
  const amount = formatMoneyInput(Math.abs(kopecks)).replace(/^\d+/, (hryvnias) =>
    groupDigits(Number(hryvnias)),
  );
  return `${kopecks < 0 ? '−' : ''}${amount}${NO_BREAK_SPACE}₴`;
}

/** Returns the kopecks in typed `text`, or NaN unless it is an amount with at most two decimals. */
export function parseMoney(text: string): number {
  const match = /^(\d+)(?:[.,](\d{0,2}))?$/.exec(text.replace(/[\s₴]/g, ''));
  return match ? Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0')) : NaN;
}
