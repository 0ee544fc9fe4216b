import { groupsOf, targetOf, targetsOf, type Group } from '../routines/groups';
import type { Block, Programme, RoutineItem, SetTarget } from '../routines/routine';
import { SECOND_MS } from '../time/localDate';

export interface PlannedSet {
    /** Stays the same when the workout is edited around it. */
    key: string;
    item: RoutineItem;
    block: Block | null;
    /** All of the block's items, or just this one. */
    stations: RoutineItem[];
    setIdx: number;
    target: SetTarget;
    /** "2 of 3". Warm-ups are counted apart from the other sets. */
    number: number;
    count: number;
}

/** `idle` waits at the end of a workout for more exercises or a last count of rounds. */
export type PhaseKind =
    'ready' | 'work' | 'left' | 'switch' | 'right' | 'shortRest' | 'longRest' | 'idle';

export interface Phase {
    key: string;
    kind: PhaseKind;
    /** The position in `Plan.sets` of the set under way or last passed; -1 before the first. */
    setPosition: number;
    /** For an open phase, an estimate. */
    lengthMs: number;
    /** Counts up until the user ends it. */
    isOpen: boolean;
    /** The length of all phases after this one. */
    laterMs: number;
}

export interface Plan {
    sets: PlannedSet[];
    phases: Phase[];
    totalMs: number;
}

export interface PlanOptions {
    getReadyS: number;
    sideSwitchS: number;
    /** The workout is made up as it goes, so it ends only when the user says so. */
    isOpenEnded: boolean;
}

export const PLAIN_OPTIONS: PlanOptions = { getReadyS: 0, sideSwitchS: 0, isOpenEnded: false };

interface Step {
    kind: PhaseKind;
    /** `null` or 0 leaves the step out. */
    seconds: number | null;
    isOpen?: boolean;
}

export const isEffort = ({ kind }: Phase): boolean =>
    kind === 'work' || kind === 'left' || kind === 'right';

export const isInSet = (phase: Phase): boolean => isEffort(phase) || phase.kind === 'switch';

export const setKey = (itemId: string, setIdx: number): string => `${itemId}:${setIdx}`;

const effortSteps = ({ item, block }: PlannedSet, { sideSwitchS }: PlanOptions): Step[] => {
    if (block?.kind === 'amrap') return [{ kind: 'work', seconds: block.capS }];
    if (block?.kind === 'emom') return [{ kind: 'work', seconds: block.intervalS }];

    const leftS = item.perSideS ?? item.workS;
    const rightS = item.rightSideS ?? leftS;
    if (block?.kind === 'forTime' || item.pace !== 'timed') {
        return [
            { kind: 'work', seconds: item.oneSided ? leftS + rightS : item.workS, isOpen: true },
        ];
    }
    if (!item.oneSided) return [{ kind: 'work', seconds: item.workS }];
    return [
        { kind: 'left', seconds: leftS },
        { kind: 'switch', seconds: sideSwitchS },
        { kind: 'right', seconds: rightS },
    ];
};

const restBetween = ({ item, block, stations, setIdx }: PlannedSet, next: PlannedSet): Step => {
    if (next.stations !== stations)
        return { kind: 'longRest', seconds: (stations.at(-1) ?? item).longRestS };
    // A drop set follows the set before it at once.
    if (!block)
        return { kind: 'shortRest', seconds: next.target.kind === 'drop' ? null : item.shortRestS };
    if (block.kind === 'emom') return { kind: 'shortRest', seconds: null };
    if (next.setIdx > setIdx) return { kind: 'longRest', seconds: block.roundRestS };
    return { kind: 'shortRest', seconds: block.kind === 'forTime' ? null : item.shortRestS };
};

const setsOf = ({ block, items: stations }: Group): PlannedSet[] => {
    const planned = (item: RoutineItem, setIdx: number, number: number, count: number) => ({
        key: setKey(item.id, setIdx),
        item,
        block,
        stations,
        setIdx,
        target: targetOf(item, setIdx),
        number,
        count,
    });
    // An AMRAP is one stretch of work, in which the user counts the rounds.
    if (block?.kind === 'amrap') return stations.slice(0, 1).map((item) => planned(item, 0, 1, 1));
    if (block) {
        return Array.from({ length: block.rounds }, (_, round) =>
            stations.map((item) => planned(item, round, round + 1, block.rounds)),
        ).flat();
    }
    return stations.flatMap((item) => {
        const warmUps = targetsOf(item, null).map(({ kind }) => kind === 'warmup');
        return warmUps.map((isWarmUp, setIdx) => {
            const alike = (list: boolean[]) => list.filter((other) => other === isWarmUp).length;
            return planned(item, setIdx, alike(warmUps.slice(0, setIdx + 1)), alike(warmUps));
        });
    });
};

/** Flattens a routine into the phases that the clock steps through. */
export const planOf = (programme: Programme, options = PLAIN_OPTIONS): Plan => {
    const sets = groupsOf(programme).flatMap(setsOf);
    const phases: Phase[] = [];
    const add = (key: string, setPosition: number, { kind, seconds, isOpen = false }: Step) => {
        if (seconds || isOpen)
            phases.push({
                key,
                kind,
                setPosition,
                isOpen,
                lengthMs: (seconds ?? 0) * SECOND_MS,
                laterMs: 0,
            });
    };

    if (sets.length > 0) add('ready', -1, { kind: 'ready', seconds: options.getReadyS });
    sets.forEach((set, position) => {
        for (const step of effortSteps(set, options))
            add(`${set.key}:${step.kind}`, position, step);
        const next = sets[position + 1];
        if (next) add(`${set.key}:rest`, position, restBetween(set, next));
    });
    if (options.isOpenEnded || sets.at(-1)?.block?.kind === 'amrap') {
        add('idle', sets.length - 1, { kind: 'idle', seconds: null, isOpen: true });
    }

    const totalMs = phases.reduceRight((laterMs, phase) => {
        phase.laterMs = laterMs;
        return laterMs + phase.lengthMs;
    }, 0);
    return { sets, phases, totalMs };
};
