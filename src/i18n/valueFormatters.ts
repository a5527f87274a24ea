import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pt } from 'date-fns/locale/pt';
import { ptBR } from 'date-fns/locale/pt-BR';

import { getMetric } from '@/domain/stats/metrics';
import type { StatTotals } from '@/domain/stats/totals';
import { computeMetricOnBasis, isRate, type ValueBasis } from '@/domain/stats/valueBasis';

import type { AppLocale } from './createI18n';

/** Shown for a division by zero. */
export const UNDEFINED_VALUE_TEXT = '—';

const DATE_LOCALES: Record<AppLocale, Locale> = { en: enGB, 'pt-BR': ptBR, 'pt-PT': pt };
const DATE_PATTERNS = { day: 'd', month: 'MMM', dayMonth: 'd MMM', full: 'd MMM yyyy', time: 'p' };

export interface ValueFormatters {
    /** Formats in the device's time zone. */
    formatDate: (date: string | Date, pattern: keyof typeof DATE_PATTERNS) => string;
    formatNumber: (value: number, fractionDigits?: 0 | 1 | 2) => string;
    /** Pass 1 as fractionDigits for a rate or a mean. A percentage is always a whole number. */
    formatMetricValue: (metricId: string, value: number | null, fractionDigits?: 0 | 1 | 2) => string;
    /** Computes and formats the metric of totals. basis defaults to "total". A rate has one decimal. */
    formatMetric: (metricId: string, totals: StatTotals | null, basis?: ValueBasis) => string;
}

export function createValueFormatters(locale: AppLocale): ValueFormatters {
    const numberFormats = [0, 1, 2].map(
        (digits) =>
            new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits, useGrouping: false })
    );

    /** Rounds half away from zero first: Intl.NumberFormat rounds half to even on Hermes. A rounded 0 has no sign. */
    function formatWithSign(value: number, fractionDigits: number, positiveSign: string): string {
        const scale = 10 ** fractionDigits;
        const magnitude = Math.round(Math.abs(value) * scale * (1 + Number.EPSILON)) / scale;
        const sign = value < 0 ? '−' : positiveSign;
        return (magnitude === 0 ? '' : sign) + numberFormats[fractionDigits].format(magnitude);
    }

    function formatMetricValue(metricId: string, value: number | null, fractionDigits: number = 0): string {
        if (value === null) {
            return UNDEFINED_VALUE_TEXT;
        }
        const metric = getMetric(metricId);
        return metric.format === 'percent'
            ? `${formatWithSign(value * 100, 0, '')}%`
            : formatWithSign(value, fractionDigits, metric.format === 'signed' ? '+' : '');
    }

    return {
        formatDate: (date, pattern) => format(date, DATE_PATTERNS[pattern], { locale: DATE_LOCALES[locale] }),
        formatNumber: (value, fractionDigits = 0) => formatWithSign(value, fractionDigits, ''),
        formatMetricValue,
        formatMetric: (metricId, totals, basis = 'total') =>
            formatMetricValue(metricId, computeMetricOnBasis(metricId, basis, totals), isRate(metricId, basis) ? 1 : 0),
    };
}
