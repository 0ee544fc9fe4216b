import { groupsOf, type Group } from '@src/core/routines/groups';
import type { Block, Programme, RoutineItem } from '@src/core/routines/routine';
import type { PhaseKind, PlanOptions } from '@src/core/timer/plan';

interface ReferencePhase {
    kind: PhaseKind;
    /** `Infinity` for a phase that only the user ends. */
    seconds: number;
    /** The set that this phase belongs to or follows. */
    setKey: string | null;
    creditsSet?: boolean;
}

const listEffortPhases = (item: RoutineItem, block: Block | null, options: PlanOptions) => {
    if (block?.kind === 'amrap') return [{ kind: 'work', seconds: block.capS }];
    if (block?.kind === 'emom')
        return [{ kind: 'work', seconds: block.intervalS, creditsSet: true }];
    if (block?.kind === 'forTime' || item.pace !== 'timed')
        return [{ kind: 'work', seconds: Infinity, creditsSet: true }];
    if (!item.oneSided) return [{ kind: 'work', seconds: item.workS, creditsSet: true }];
    return [
        { kind: 'left', seconds: item.perSideS ?? item.workS },
        { kind: 'switch', seconds: options.sideSwitchS },
        {
            kind: 'right',
            seconds: item.rightSideS ?? item.perSideS ?? item.workS,
            creditsSet: true,
        },
    ];
};

const listGroupPhases = ({ block, items }: Group, options: PlanOptions) => {
    const phases: ReferencePhase[] = [];
    const isAmrap = block?.kind === 'amrap';
    const stations = isAmrap ? [items[0]] : items;
    const roundCount = isAmrap ? 1 : (block?.rounds ?? items[0].sets);
    for (let round = 0; round < roundCount; round++) {
        for (const item of stations) {
            const addPhase = (phase) => phases.push({ ...phase, setKey: `${item.id}:${round}` });
            listEffortPhases(item, block, options).forEach(addPhase);
            const endsRound = item === stations.at(-1);
            if (endsRound && round === roundCount - 1)
                addPhase({ kind: 'longRest', seconds: items.at(-1).longRestS });
            else if (block?.kind === 'emom') continue;
            else if (block && endsRound) addPhase({ kind: 'longRest', seconds: block.roundRestS });
            else if (block?.kind !== 'forTime')
                addPhase({ kind: 'shortRest', seconds: item.shortRestS });
        }
    }
    return phases;
};

const listPhases = (programme: Programme, options: PlanOptions): ReferencePhase[] => {
    const groups = groupsOf(programme);
    const phases = groups.flatMap((group) => listGroupPhases(group, options));
    const finalRest = phases.pop();
    if (groups.at(-1).block?.kind === 'amrap')
        phases.push({ ...finalRest, kind: 'idle', seconds: Infinity });
    phases.unshift({ kind: 'ready', seconds: options.getReadyS, setKey: null });
    return phases.filter(({ seconds }) => seconds > 0);
};

/** A naive timer that counts one second at a time and shares no logic with the real one. */
export const createReferenceTimer = (programme: Programme, options: PlanOptions) => {
    const phases = listPhases(programme, options);
    let phaseIndex = 0;
    let elapsedS = 0;
    let lengthS = phases[0].seconds;
    let isPaused = false;
    let wasLeftSideDone = false;
    let creditedKeys: string[] = [];

    const goToPhase = (index: number) => {
        phaseIndex = index;
        elapsedS = 0;
        lengthS = phases[index]?.seconds;
    };

    const leavePhase = (isDone: boolean) => {
        const { kind, creditsSet, setKey } = phases[phaseIndex];
        if (kind === 'left') wasLeftSideDone = isDone;
        if (isDone && creditsSet && (kind !== 'right' || wasLeftSideDone))
            creditedKeys.push(setKey);
        goToPhase(phaseIndex + 1);
    };

    return {
        isFinished: () => phaseIndex === phases.length,
        getState: () => ({
            kind: phases[phaseIndex]?.kind,
            seconds: phases[phaseIndex] && (lengthS === Infinity ? elapsedS : lengthS - elapsedS),
            creditedKeys,
        }),
        advance: (seconds: number) => {
            for (let tick = 0; tick < seconds && !isPaused && phases[phaseIndex]; tick++) {
                elapsedS++;
                if (elapsedS === lengthS) leavePhase(true);
            }
        },
        pause: () => (isPaused = true),
        resume: () => (isPaused = false),
        restartProcess: () => (isPaused = true),
        skip: () => leavePhase(false),
        complete: () => leavePhase(true),
        adjust: (seconds: number) => (lengthS = Math.max(elapsedS + 1, lengthS + seconds)),
        back: () => {
            const { kind, setKey } = phases[phaseIndex];
            const hasJustStarted = (kind === 'work' || kind === 'left') && elapsedS <= 3;
            const targetKey = (hasJustStarted && phases[phaseIndex - 1]?.setKey) || setKey;
            creditedKeys = creditedKeys.filter((key) => key !== targetKey);
            goToPhase(phases.findIndex((phase) => phase.setKey === targetKey));
        },
    };
};
