import { compact } from 'es-toolkit';
import type { Adaptation } from '@src/core/coach/plan';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import { hasPullEquipment, listCandidateTiers } from './candidates';
import { COMPETITION_MOVEMENTS, isCompetitionExercise } from './movements';
import type { ScheduledSession } from './scheduleWeek';
import { RECOVERY_SESSION } from './styles/general';
import { listSlots, type Slot } from './template';

export const listAdaptations = (
    week: ScheduledSession[],
    questionnaire: Questionnaire,
): Adaptation[] => {
    const needsSubstitute = (slot: Slot) =>
        COMPETITION_MOVEMENTS.includes(slot.movement) &&
        !listCandidateTiers(slot, questionnaire)
            .flat()
            .some(({ id }) => isCompetitionExercise(slot.movement, id));

    return compact([
        questionnaire.injuries.length > 0 && 'injuries',
        week.some(({ template }) => template === RECOVERY_SESSION) && 'recoveryDays',
        week.some(({ template }) => listSlots(template.parts).some(needsSubstitute)) &&
            'substitutes',
        !hasPullEquipment(questionnaire) && 'noPullEquipment',
    ] as const);
};
