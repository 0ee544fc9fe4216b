import type { Language } from '../language';
import type { Settings } from '../settings';
import type { Workout } from './liveSession';

/** A workout's words in the user's language. A `phaseIdx` past the last phase is its end. */
export interface Narrator {
    language: Language;
    notificationTopic: string;
    /** Added to the last notification that could be scheduled. */
    reopenHint: string;
    speech: (workout: Workout, phaseIdx: number) => string;
    notification: (workout: Workout, phaseIdx: number) => { title: string; body: string };
}

/** The words, and which kinds of cue the user wants. */
export interface Voice {
    narrator: Narrator;
    settings: Settings;
}
