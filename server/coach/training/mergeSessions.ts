import { getExercise } from '../catalogue';
import { MOVEMENTS } from './movements';
import { createWarmup } from './parts';
import { listSlots, type SessionPart, type SessionTemplate } from './template';

/** The movement pattern of a part made of straight sets, or `null` for conditioning. */
const getLiftPattern = (part: SessionPart) => {
    const [slot] = listSlots([part]);
    if (slot?.prescription.kind !== 'lift') return null;
    const [exerciseId = ''] = MOVEMENTS[slot.movement].join(' ').split(' ');
    return getExercise(exerciseId).pattern;
};

/**
 * Combines `templates` into one session, for a hybrid with more styles than days. The styles take
 * turns to contribute a lift of a pattern not yet covered; their conditioning blocks follow.
 */
export const mergeSessions = (templates: SessionTemplate[]): SessionTemplate => {
    const blocks = templates.flatMap(({ parts }) => parts.filter(({ sizes }) => sizes[0]?.block));
    const lifts: SessionPart[] = [];
    for (const { parts } of [...templates, ...templates, ...templates]) {
        const coveredPatterns = [null, ...lifts.map(getLiftPattern)];
        const lift = parts.find((part) => !coveredPatterns.includes(getLiftPattern(part)));
        if (lift)
            lifts.push({ ...lift, isOptional: lifts.length + blocks.length >= templates.length });
    }
    return {
        name: ['Hybrid session', 'Sesión híbrida', 'Treino híbrido'],
        warmup: createWarmup('hipMobility'),
        parts: [...lifts, ...blocks],
    };
};
