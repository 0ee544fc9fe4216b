import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { bodyOf, maintenanceKcal, type BodyFacts } from '@src/core/nutrition/maintenance';
import type { Macros, Targets } from '@src/core/nutrition/records';
import {
    DEFAULT_TARGETS,
    paceTowards,
    proposeTargets,
    roundPace,
    targetMacros,
} from '@src/core/nutrition/targets';
import type { LocalDate } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';
import { useProfile } from '@src/data/profile';

interface TargetsDraft {
    body: BodyFacts;
    paceKgPerWeek: number;
    effectiveDate: LocalDate;
    /** `null` follows the proposal. */
    customMacros: Macros | null;
    /** `null` follows the proposal. */
    customWaterMl: number | null;
}

/** The form state of the Targets screen, and the proposal and targets derived from it. */
export const useTargetsDraft = (savedTargets: Targets | undefined, weightKg: number | null) => {
    const today = useToday();
    const { sex, birthYear, heightCm, goalWeightKg, units } = useProfile();
    const goalPace = weightKg === null ? 0 : paceTowards(weightKg, goalWeightKg);
    const [initialDraft] = useState<TargetsDraft>({
        body: { sex, birthYear, heightCm, weightKg },
        paceKgPerWeek: roundPace(savedTargets?.paceKgPerWeek ?? goalPace, units),
        effectiveDate: today,
        customMacros: savedTargets ? targetMacros(savedTargets) : null,
        customWaterMl: savedTargets?.waterMl ?? null,
    });
    const [draft, setDraft] = useState(initialDraft);

    const bodyResult = bodyOf(draft.body, today);
    const proposal =
        bodyResult.kind === 'known'
            ? {
                  ...proposeTargets(bodyResult.body, draft.paceKgPerWeek),
                  maintenanceKcal: maintenanceKcal(bodyResult.body),
              }
            : null;
    const defaults = proposal?.targets ?? DEFAULT_TARGETS;
    const { kcal: kcalTarget, ...nutrients } = draft.customMacros ?? targetMacros(defaults);
    const targets: Targets = {
        id: draft.effectiveDate,
        kcalTarget,
        ...nutrients,
        waterMl: draft.customWaterMl ?? defaults.waterMl,
        paceKgPerWeek: draft.paceKgPerWeek,
    };

    return {
        draft,
        proposal,
        targets,
        hasChanges: !isEqual(draft, initialDraft),
        hasBodyChanges: !isEqual(draft.body, initialDraft.body),
        updateDraft: (changes: Partial<TargetsDraft>) => setDraft({ ...draft, ...changes }),
    };
};
