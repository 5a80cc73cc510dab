import type { Formatters } from '../../i18n/createFormatters';

/** Digits in groups of three with any language's separator, such as "1.000" or "12 500". */
const GROUPED_DIGITS = /^\d{1,3}([.,\s'’]\d{3})+$/;

/**
 * Returns the non-negative integer in `text`, or NaN. The group separator of `formatNumber` is ignored at any
 * position, because deleting a digit from "5,000" leaves "5,00".
 */
export function parseWholeNumber(text: string, formatNumber: Formatters['formatNumber']): number {
  const trimmedText = text.trim();
  if (GROUPED_DIGITS.test(trimmedText)) return Number(trimmedText.replace(/\D/g, ''));

  const groupSeparator = formatNumber(10000).replace(/\d/g, '');
  const digits = trimmedText.replaceAll(groupSeparator, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
