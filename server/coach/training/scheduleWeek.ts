import { compact, zip } from 'es-toolkit';
import { fitsInMinutes } from '@src/core/coach/plan';
import { listStyles, type BaseStyle, type Questionnaire } from '@src/core/coach/questionnaire';
import type { Level } from '@src/core/exercises/taxonomy';
import { clamp } from '@src/core/fields';
import { inLanguage } from '@src/core/language';
import { weekdaysFrom } from '@src/core/time/localDate';
import { buildSession } from './buildSession';
import { listCandidateTiers } from './candidates';
import { mergeSessions } from './mergeSessions';
import { orderForRecovery, selectHardDays } from './recovery';
import { listBodybuildingSplits } from './styles/bodybuilding';
import { listCrossfitSplits } from './styles/crossfit';
import { LOW_STRAIN_SESSION, RECOVERY_SESSION } from './styles/general';
import { listHighIntensitySplits } from './styles/highIntensity';
import { listHyroxSplits } from './styles/hyrox';
import { listPowerliftingSplits } from './styles/powerlifting';
import { listSlots, type SessionTemplate, type ListSplits } from './template';

const SPLITS_BY_STYLE: Record<BaseStyle, ListSplits> = {
    bodybuilding: listBodybuildingSplits,
    highIntensity: listHighIntensitySplits,
    powerlifting: listPowerliftingSplits,
    hyrox: listHyroxSplits,
    crossfit: listCrossfitSplits,
};
const MAX_HARD_SESSIONS: Record<Level, number> = { beginner: 4, intermediate: 6, advanced: 6 };
const MIN_SESSION_MINUTES = 12;
const MONDAY = 1;

export interface ScheduledSession {
    weekday: number;
    name: string;
    template: SessionTemplate;
}

/** Alternates the user's styles over at most `dayCount` sessions. */
const listHardSessions = (questionnaire: Questionnaire, dayCount: number): SessionTemplate[] => {
    const styles = listStyles(questionnaire);
    const splits = styles.map((name, index) => {
        const allSplits = SPLITS_BY_STYLE[name](questionnaire);
        const sessionCount = Math.ceil((dayCount - index) / styles.length);
        return allSplits[clamp(sessionCount, { min: 1, max: allSplits.length }) - 1] ?? [];
    });
    const sessions = compact(zip(...splits).flat());
    if (sessions.length <= dayCount) return sessions;
    return [...sessions.slice(0, dayCount - 1), mergeSessions(sessions.slice(dayCount - 1))];
};

/** A viable session fills at least half of its required slots and lasts over `MIN_SESSION_MINUTES`. */
const isViable = (template: SessionTemplate, questionnaire: Questionnaire) => {
    const slots = listSlots(template.parts.filter(({ isOptional }) => !isOptional));
    const fillableSlots = slots.filter(
        (slot) => listCandidateTiers(slot, questionnaire).length > 0,
    );
    const isTooShort = fitsInMinutes(
        buildSession(template, {}, questionnaire),
        MIN_SESSION_MINUTES,
    );
    return fillableSlots.length >= slots.length / 2 && !isTooShort;
};

/** One session template for each of the user's weekdays, Monday first. */
export const scheduleWeek = (questionnaire: Questionnaire): ScheduledSession[] => {
    const weekdays = weekdaysFrom(MONDAY).filter((day) => questionnaire.weekdays.includes(day));
    const hardSessions = listHardSessions(
        questionnaire,
        Math.min(weekdays.length, MAX_HARD_SESSIONS[questionnaire.level]),
    );
    const hardDays = selectHardDays(weekdays, hardSessions.length);
    // A single style's split is already in order.
    const orderedSessions =
        questionnaire.style === 'hybrid'
            ? orderForRecovery(hardSessions, hardDays, questionnaire)
            : hardSessions;

    const sessions = weekdays.map((weekday) => {
        const planned = orderedSessions[hardDays.indexOf(weekday)] ?? RECOVERY_SESSION;
        const template = isViable(planned, questionnaire) ? planned : LOW_STRAIN_SESSION;
        return { weekday, template, name: inLanguage(template.name, questionnaire.language) };
    });

    return sessions.map((session) => {
        const sameNamed = sessions.filter(({ name }) => name === session.name);
        const suffix = 'ABCDEFG'.charAt(sameNamed.indexOf(session));
        return sameNamed.length > 1 ? { ...session, name: `${session.name} ${suffix}` } : session;
    });
};
