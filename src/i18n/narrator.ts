import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { RoutineItem } from '@src/core/routines/routine';
import { getPlannedAmount } from '@src/core/routines/setAmount';
import { SECOND_MS } from '@src/core/time/localDate';
import type { LiveSession, Workout } from '@src/core/timer/liveSession';
import type { Narrator } from '@src/core/timer/narrator';
import { isInSet, type PlannedSet } from '@src/core/timer/plan';
import { nextSetOf, setOf } from '@src/core/timer/run';
import { toDisplayLoad } from '@src/core/units';
import type { Format } from './format';
import { createTrainingText, getSetNumberKey, joinDetails } from './trainingText';

const joinSentences = (sentences: (string | false | undefined)[]) => compact(sentences).join('. ');

/** Units are spelled out, because speech engines read abbreviations inconsistently. */
const createSpeech = (t: TFunction, format: Format): Narrator['speech'] => {
    const spellDuration = (seconds: number) => {
        if (seconds < 120) return t('timer.speech.seconds', { count: seconds });
        const minutes = t('timer.speech.minutes', { minutes: Math.floor(seconds / 60) });
        if (seconds % 60 === 0) return minutes;
        return `${minutes} ${t('timer.speech.seconds', { count: seconds % 60 })}`;
    };

    const spellWeight = (weightKg: number) =>
        t(`timer.speech.${format.unit}`, {
            weight: format.number(toDisplayLoad(weightKg, format.unit), 2),
        });

    const spellExercise = (item: RoutineItem, setIndex: number, { names }: LiveSession) => {
        const { reps, weightKg, durationS, distanceM } = getPlannedAmount(item, setIndex);
        return compact([
            names[item.exerciseId],
            reps && t('timer.speech.reps', { count: reps }),
            distanceM && t('timer.speech.metres', { metres: distanceM }),
            durationS && spellDuration(durationS),
            weightKg && spellWeight(weightKg),
        ]).join(', ');
    };

    const spellSet = ({ block, stations, item, setIdx }: PlannedSet, session: LiveSession) => {
        if (block?.kind !== 'amrap') return spellExercise(item, setIdx, session);
        return joinSentences([
            t('timer.speech.amrap', { duration: spellDuration(block.capS) }),
            ...stations.map((station) => spellExercise(station, 0, session)),
        ]);
    };

    /** A block announces its round once, at the first station. */
    const spellSetNumber = (set: PlannedSet) =>
        set.count > 1 &&
        set.item === set.stations[0] &&
        t(`timer.speech.${getSetNumberKey(set)}`, { number: set.number, total: set.count });

    return ({ plan, session }, phaseIndex) => {
        const phase = plan.phases[phaseIndex];
        if (!phase) return t('timer.summary.headline');
        const set = setOf(plan, phase);
        const nextSet = nextSetOf(plan, phase);
        switch (phase.kind) {
            case 'work':
            case 'left':
                return joinSentences([
                    set && spellSetNumber(set),
                    set && spellSet(set, session),
                    phase.kind === 'left' && t('timer.speech.left'),
                ]);
            case 'switch':
                return t('timer.phase.switch');
            case 'right':
                return t('timer.speech.right');
            case 'idle':
                return t(
                    session.options.isOpenEnded ? 'timer.openEndedNext' : 'timer.speech.timeUp',
                );
            case 'ready':
            case 'shortRest':
            case 'longRest':
                return joinSentences([
                    `${t(`timer.phase.${phase.kind}`)}, ${spellDuration(phase.lengthMs / SECOND_MS)}`,
                    nextSet && `${t('timer.next')}: ${spellSet(nextSet, session)}`,
                ]);
        }
    };
};

export const createNarrator = (t: TFunction, format: Format): Narrator => {
    const { getSetTitle, describePlannedSet } = createTrainingText(t, format);

    const buildNotification = ({ plan, session }: Workout, phaseIndex: number) => {
        const phase = plan.phases[phaseIndex];
        if (!phase) return { title: t('timer.summary.headline'), body: session.name };
        const title = joinDetails([
            t(`timer.phase.${phase.kind}`),
            !phase.isOpen && format.exactDuration(phase.lengthMs / SECOND_MS),
        ]);
        const set = isInSet(phase) ? setOf(plan, phase) : nextSetOf(plan, phase);
        if (!set) return { title, body: session.name };
        const description = joinDetails([getSetTitle(set, session.names), describePlannedSet(set)]);
        return { title, body: isInSet(phase) ? description : `${t('timer.next')}: ${description}` };
    };

    return {
        language: format.language,
        notificationTopic: t('timer.notification.topic'),
        reopenHint: t('timer.notification.reopenHint'),
        speech: createSpeech(t, format),
        notification: buildNotification,
    };
};
