import { z } from 'zod';

export interface Range {
    min: number;
    max: number;
}

export const NAME_MAX_LENGTH = 200;
export const NOTE_MAX_LENGTH = 5000;

export const numberIn = ({ min, max }: Range) => z.number().min(min).max(max);
export const integerIn = (range: Range) => numberIn(range).int();
export const clamp = (value: number, { min, max }: Range) => Math.min(max, Math.max(min, value));

export const idSchema = z.string().min(1).max(120);
export const nameSchema = z.string().trim().min(1).max(NAME_MAX_LENGTH);
export const noteSchema = z.string().max(NOTE_MAX_LENGTH);
/** Milliseconds since 1970. */
export const instantSchema = z.number().int().nonnegative();
/** A day on the user's own calendar, as YYYY-MM-DD. */
export const localDateSchema = z.iso.date();
