import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import type { Language } from '@src/core/language';
import { localeTagFor, type Region } from '@src/core/region';
import { noonOf, shiftDate, type LocalDate } from '@src/core/time/localDate';
import { fromKg, toDisplayLoad, toDisplayWeight, type WeightUnit } from '@src/core/units';

const DATE_STYLES = {
    /** 7 Jan */
    short: { day: 'numeric', month: 'short' },
    /** Thu, 7 Jan */
    weekday: { weekday: 'short', day: 'numeric', month: 'short' },
    /** 7 Jan 2027 */
    medium: { day: 'numeric', month: 'short', year: 'numeric' },
    /** Thursday, 7 January */
    long: { weekday: 'long', day: 'numeric', month: 'long' },
    month: { month: 'long', year: 'numeric' },
    shortMonth: { month: 'short', year: 'numeric' },
    time: { hour: 'numeric', minute: '2-digit' },
    narrowDay: { weekday: 'narrow' },
    shortDay: { weekday: 'short' },
    longDay: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const A_SUNDAY = '2023-01-01';

export const formatFor = (language: Language, unit: WeightUnit, region: Region) => {
    const locale = localeTagFor(language, region);
    const numbers = memoize(
        (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
    );
    const dates = memoize(
        (style: DateStyle) => new Intl.DateTimeFormat(locale, DATE_STYLES[style]),
    );

    const number = (value: number, decimals = 0) => numbers(decimals).format(value);
    /** A figure and its unit, kept on one line. */
    const amount = (value: number, symbol: string, decimals = 0) =>
        `${number(value, decimals)}\u00a0${symbol}`;
    const date = (day: LocalDate, style: DateStyle = 'medium') => dates(style).format(noonOf(day));

    return {
        language,
        locale,
        unit,
        firstWeekday: region.firstWeekday,
        decimalMark: number(1.5, 1).charAt(1),
        number,
        amount,
        date,
        /** A calculated weight, such as a volume, a trend or a rate. */
        weight: (kg: number, decimals: number) => amount(fromKg(kg, unit), unit, decimals),
        bodyWeight: (kg: number) => amount(toDisplayWeight(kg, unit), unit, 2),
        load: (kg: number) => amount(toDisplayLoad(kg, unit), unit, 2),
        distance: (metres: number) =>
            metres < 1000 ? amount(metres, 'm') : amount(metres / 1000, 'km', 2),
        time: (instant: number) => dates('time').format(instant),
        /** Without the period of a Portuguese abbreviation: sáb */
        weekday: (weekday: number, width: 'narrow' | 'short' | 'long' = 'short') =>
            date(shiftDate(A_SUNDAY, weekday), `${width}Day`).replace('.', ''),
        /** 45 s, 12 min, 1 h 5 min */
        duration: (seconds: number) => {
            if (seconds > 0 && seconds < 60) return amount(seconds, 's');
            const minutes = Math.round(seconds / 60);
            if (minutes < 60) return amount(minutes, 'min');
            const hours = amount(Math.floor(minutes / 60), 'h');
            return minutes % 60 ? `${hours} ${amount(minutes % 60, 'min')}` : hours;
        },
        /** 45 s, 90 s, 2 min, 2 min 30 s */
        exactDuration: (seconds: number) => {
            if (seconds < 120) return amount(seconds, 's');
            const minutes = amount(Math.floor(seconds / 60), 'min');
            return seconds % 60 ? `${minutes} ${amount(seconds % 60, 's')}` : minutes;
        },
        /** 0:45, 12:00, 1:05:00 */
        clock: (seconds: number) => {
            const two = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');
            const head =
                seconds < 3600
                    ? Math.floor(seconds / 60)
                    : `${Math.floor(seconds / 3600)}:${two(seconds / 60)}`;
            return `${head}:${two(seconds)}`;
        },
    };
};

export type Format = ReturnType<typeof formatFor>;

export const FormatContext = createContext<Format | null>(null);

/** Numbers, weights and dates in the user's language and units. */
export const useFormat = (): Format => {
    const format = use(FormatContext);
    if (!format) throw new Error('useFormat works only inside the app root.');
    return format;
};
