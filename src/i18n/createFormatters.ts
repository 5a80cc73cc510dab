export const MINUS_SIGN = '\u2212';

export interface Formatters {
  formatNumber: (value: number) => string;
  /** Like `formatNumber`, with a plus sign before a positive value. */
  formatSignedNumber: (value: number) => string;
  /** `fraction` is in the range 0 to 1. */
  formatPercent: (fraction: number) => string;
  /** Formats an ISO timestamp as a medium date. */
  formatDate: (timestamp: string) => string;
  formatMonth: (timestamp: string) => string;
  compareNames: (first: string, second: string) => number;
}

export function createFormatters(locale: string): Formatters {
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium' });
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric' });
  const collator = new Intl.Collator(locale);

  // The sign is added here because iOS ignores `signDisplay`. The bundled fonts lack U+202F.
  function formatNumber(value: number): string {
    const digits = numberFormat.format(Math.abs(value)).replaceAll('\u202F', '\u00A0');
    return value < 0 ? MINUS_SIGN + digits : digits;
  }

  return {
    formatNumber,
    formatSignedNumber: (value) => (value > 0 ? `+${formatNumber(value)}` : formatNumber(value)),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatDate: (timestamp) => dateFormat.format(new Date(timestamp)),
    formatMonth: (timestamp) => monthFormat.format(new Date(timestamp)),
    compareNames: (first, second) => collator.compare(first, second),
  };
}
