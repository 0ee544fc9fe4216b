import { compact, uniqBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { fitsInMinutes, type CoachSession } from '@src/core/coach/plan';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import type { ExerciseFacts } from '@src/core/exercises/exercise';
import { blockOf, itemFor } from '@src/core/routines/defaults';
import type { Programme, RoutineItem } from '@src/core/routines/routine';
import { listCandidateTiers } from './candidates';
import type { Movement } from './movements';
import { prescribeConditioning } from './prescribeConditioning';
import { prescribeLift } from './prescribeLift';
import {
    listSlots,
    type Segment,
    type SessionPart,
    type SessionTemplate,
    type Slot,
} from './template';

/** Exercise ids by movement. */
type ExerciseChoices = Partial<Record<Movement, string>>;

type Assignments = Map<Movement, ExerciseFacts>;

/** Gives each movement a different exercise: the chosen one if it is free, else the best free one. */
const assignExercises = (
    template: SessionTemplate,
    choices: ExerciseChoices,
    questionnaire: Questionnaire,
): Assignments => {
    const assignments: Assignments = new Map();
    const slots = [...listSlots(template.parts), ...(template.warmup?.slots ?? [])];
    for (const slot of uniqBy(slots, ({ movement }) => movement)) {
        const assigned = [...assignments.values()];
        const candidates = listCandidateTiers(slot, questionnaire)
            .flat()
            .filter((exercise) => !assigned.includes(exercise));
        const exercise =
            candidates.find(({ id }) => id === choices[slot.movement]) ?? candidates[0];
        if (exercise) assignments.set(slot.movement, exercise);
    }
    return assignments;
};

type Placement = Pick<RoutineItem, 'id' | 'blockId' | 'longRestS'>;

const createItem = (
    exercise: ExerciseFacts,
    { movement, prescription }: Slot,
    placement: Placement,
    questionnaire: Questionnaire,
): RoutineItem => {
    const item = {
        ...itemFor(exercise, placement.id),
        ...placement,
        ...(prescription.kind === 'lift'
            ? prescribeLift(exercise, prescription, questionnaire)
            : prescribeConditioning(exercise, movement, prescription, questionnaire)),
    };
    return { ...item, perSideS: item.oneSided ? item.workS : null };
};

/** Slots without an assigned exercise are omitted. */
const layOutSegments = (
    segments: Segment[],
    assignments: Assignments,
    questionnaire: Questionnaire,
) => {
    const programme: Programme = { items: [], blocks: [] };
    const placedSlots: { slot: Slot; placement: Placement }[] = [];
    for (const segment of segments) {
        const block = segment.block && {
            ...blockOf(segment.block.kind, randomUUID()),
            ...segment.block,
        };
        if (block && segment.slots.some(({ movement }) => assignments.has(movement)))
            programme.blocks.push(block);
        for (const slot of segment.slots) {
            const exercise = assignments.get(slot.movement);
            if (!exercise) continue;
            const placement = {
                id: randomUUID(),
                blockId: block?.id ?? null,
                longRestS: segment.restAfterS,
            };
            programme.items.push(createItem(exercise, slot, placement, questionnaire));
            placedSlots.push({ slot, placement });
        }
    }
    return { programme, placedSlots };
};

/**
 * Selects a size for each part so that `fitsTimeLimit` holds. Required parts get their two
 * smallest sizes first; then all parts grow in turn until none can.
 */
const selectSegments = (
    parts: SessionPart[],
    fitsTimeLimit: (segments: Segment[]) => boolean,
): Segment[] => {
    const sizeIndexes = new Map<SessionPart, number>();
    const getSizeIndex = (part: SessionPart) => sizeIndexes.get(part) ?? -1;
    const listSegments = () => compact(parts.map((part) => part.sizes[getSizeIndex(part)]));
    const growPart = (part: SessionPart) => {
        const sizeIndex = getSizeIndex(part);
        if (sizeIndex === part.sizes.length - 1) return false;
        sizeIndexes.set(part, sizeIndex + 1);
        if (fitsTimeLimit(listSegments())) return true;
        sizeIndexes.set(part, sizeIndex);
        return false;
    };

    const requiredParts = parts.filter(({ isOptional }) => !isOptional);
    [...requiredParts, ...requiredParts].forEach(growPart);
    let growingParts = parts;
    while (growingParts.length > 0) growingParts = growingParts.filter(growPart);
    return listSegments();
};

interface BuiltSession extends Pick<CoachSession, 'items' | 'blocks' | 'alternatives'> {
    /** The slots that fitted into the time limit. */
    slots: Slot[];
}

/** Turns `template` into a routine that fits the user's equipment, injuries and time limit. */
export const buildSession = (
    template: SessionTemplate,
    choices: ExerciseChoices,
    questionnaire: Questionnaire,
): BuiltSession => {
    const assignments = assignExercises(template, choices, questionnaire);
    const layOutSession = (segments: Segment[]) =>
        layOutSegments(compact([template.warmup, ...segments]), assignments, questionnaire);
    const { programme, placedSlots } = layOutSession(
        selectSegments(template.parts, (segments) =>
            fitsInMinutes(layOutSession(segments).programme, questionnaire.sessionMinutes),
        ),
    );

    const alternatives: CoachSession['alternatives'] = {};
    for (const { slot, placement } of placedSlots) {
        alternatives[placement.id] = listCandidateTiers(slot, questionnaire)
            .flat()
            .map((exercise) => createItem(exercise, slot, placement, questionnaire));
    }
    return { ...programme, alternatives, slots: placedSlots.map(({ slot }) => slot) };
};
