import { isExists } from 'date-fns/isExists';
import { foldText } from '../text/foldText';
import { DAY_MS, SECOND_MS, type LocalDate } from '../time/localDate';
import { wordsIn } from './text';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date, and perhaps a time, on the clock of whoever wrote it. */
export interface When {
    date: LocalDate;
    /** Since midnight; `null` where only the date is known. */
    minute: number | null;
    /** Noon where only the date is known. */
    instant: number;
    /** What this reading assumes; `null` where the text leaves no choice. */
    order: DateOrder | null;
}

type Clock = readonly [hours: number, minutes: number, seconds: number];

const YEARS = { min: 1971, max: 2099 };
/** The number that spreadsheets give to 1 January 1970. */
const SPREADSHEET_EPOCH_DAY = 25_569;

/** English, Spanish, Portuguese, German, French, Italian and Dutch. Any start of three letters counts. */
const MONTH_NAMES = [
    'january enero janeiro januari janvier gennaio',
    'february febrero fevereiro februari fevrier febbraio',
    'march marzo marco mrz mars maart mrt',
    'april abril avril aprile',
    'may mayo maio maggio mei',
    'june junio junho juin giugno',
    'july julio julho juillet luglio',
    'august agosto aout augustus',
    'september septiembre setiembre setembro septembre settembre',
    'october octubre outubro oktober octobre ottobre',
    'november noviembre novembro novembre',
    'december diciembre dezembro dezember decembre dicembre',
].map((names) => ` ${names}`);

const monthNamed = (word: string) =>
    word.length < 3 ? 0 : MONTH_NAMES.findIndex((names) => names.includes(` ${word}`)) + 1;

const ISO = /^(\d{4})-?(\d\d)-?(\d\d)(?:[ T](\d\d):(\d\d):(\d\d))?$/;
const SERIAL = /^[2-7]\d{4}([.,]\d+)?$/;
const TIME =
    /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*(z$|utc$)?(?:(?:gmt|utc)?[+-]\d\d(?::?\d\d)?$)?/;

const twoDigits = (value: number) => String(value).padStart(2, '0');

const reading = (
    [year = 0, month = 0, day = 0]: readonly (number | undefined)[],
    clock: Clock | null,
    order: DateOrder | null = null,
): When[] => {
    const [hours, minutes, seconds] = clock ?? [12, 0, 0];
    const fullYear = year >= 100 ? year : year + (year > 70 ? 1900 : 2000);
    const isReal =
        fullYear >= YEARS.min && fullYear <= YEARS.max && isExists(fullYear, month - 1, day);
    if (!isReal || hours > 23 || minutes > 59 || seconds > 59) return [];
    return [
        {
            date: `${fullYear}-${twoDigits(month)}-${twoDigits(day)}`,
            minute: clock && hours * 60 + minutes,
            instant: new Date(fullYear, month - 1, day, hours, minutes, seconds).getTime(),
            order,
        },
    ];
};

const readDay = (text: string, clock: Clock | null): When[] => {
    const figures = text.match(/\d+/g) ?? [];
    const [first, second, third] = figures.map(Number);
    const isYearFirst = figures[0]?.length === 4;
    if (figures.length === 2) {
        // The last name wins, because "mar" may also open a Spanish Tuesday.
        const month = wordsIn(text.replace(/\d+/g, ' ')).map(monthNamed).filter(Boolean).pop();
        return reading(isYearFirst ? [first, month, second] : [second, month, first], clock);
    }
    if (figures.length !== 3) return [];
    if (isYearFirst) return reading([first, second, third], clock);
    if (figures[2]?.length === 1) return [];
    // Wherever dates are written with points, the day comes first.
    if (first === second || /\d\.\s?\d+\./.test(text))
        return reading([third, second, first], clock);
    return [
        ...reading([third, second, first], clock, 'dayFirst'),
        ...reading([third, first, second], clock, 'monthFirst'),
    ];
};

const fromUtc = ({ date }: When, [hours, minutes, seconds]: Clock) => {
    const local = new Date(new Date(`${date}T00:00:00Z`).setUTCHours(hours, minutes, seconds));
    return reading(
        [local.getFullYear(), local.getMonth() + 1, local.getDate()],
        [local.getHours(), local.getMinutes(), local.getSeconds()],
    );
};

/** Every way to read a date: none, one, or two for the likes of 03/04/2026. */
export const readingsOf = (text: string): When[] => {
    const iso = ISO.exec(text)?.map(Number);
    if (iso) {
        const [, year, month, day, hours = NaN, minutes = 0, seconds = 0] = iso;
        return reading([year, month, day], Number.isNaN(hours) ? null : [hours, minutes, seconds]);
    }

    if (SERIAL.test(text)) {
        const days = Number(text.replace(',', '.')) - SPREADSHEET_EPOCH_DAY;
        const written = new Date(days * DAY_MS + SECOND_MS / 2).toISOString();
        return readingsOf(written.slice(0, Number.isInteger(days) ? 10 : 19));
    }

    const folded = foldText(text);
    const time = TIME.exec(folded);
    if (!time) return readDay(folded, null);

    const [written, hours, minutes, seconds = 0, half, utc] = time;
    const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
    const clock: Clock = [hour, Number(minutes), Number(seconds)];
    const readings = readDay(folded.replace(written, ' '), clock);
    return utc ? readings.flatMap((when) => fromUtc(when, clock)) : readings;
};
