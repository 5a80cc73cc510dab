import type { I18n } from '../../../i18n/createI18n';
import type { CsvOptions } from '../../../storage/csv/createCsvFile';

/** Switzerland and Liechtenstein combine a decimal point with the semicolon as list separator. */
const SEMICOLON_REGION_PATTERN = /-(CH|LI)\b/;

function getListSeparator({ formatLocale, formatNumber }: I18n): CsvOptions['delimiter'] {
  const hasDecimalComma = formatNumber(0.5).includes(',');
  return hasDecimalComma || SEMICOLON_REGION_PATTERN.test(formatLocale) ? ';' : ',';
}

export function createCsvOptions(i18n: I18n): CsvOptions {
  const { t } = i18n;
  return {
    delimiter: getListSeparator(i18n),
    columnLabels: t('csv.columns', { returnObjects: true }),
    scoreLineLabels: t('scoreLines', { returnObjects: true }),
    variantLabels: t('variants', { returnObjects: true }),
    wentOutLabels: t('csv.wentOut', { returnObjects: true }),
    resultLabels: t('csv.results', { returnObjects: true }),
  };
}
