import { intersection, union, uniq, uniqBy } from 'es-toolkit';
import type { ExerciseFacts } from './exercise';

const WEIGHTS = { muscleOverlap: 3, muscleGroup: 1, measure: 1, advancedLevel: 2 };

const calculateMuscleOverlap = (a: ExerciseFacts, b: ExerciseFacts) =>
    intersection(a.mainMuscles, b.mainMuscles).length /
    Math.max(1, union(a.mainMuscles, b.mainMuscles).length);

/** Custom exercises have no `pattern` or muscles, so they compare by `muscleGroup` and `measure`. */
const canReplace = (exercise: ExerciseFacts, candidate: ExerciseFacts) =>
    exercise.pattern === null || candidate.pattern === null
        ? candidate.muscleGroup === exercise.muscleGroup && candidate.measure === exercise.measure
        : candidate.pattern === exercise.pattern && calculateMuscleOverlap(exercise, candidate) > 0;

const scoreCandidate = (exercise: ExerciseFacts, candidate: ExerciseFacts) => {
    let score = WEIGHTS.muscleOverlap * calculateMuscleOverlap(exercise, candidate);
    if (candidate.muscleGroup === exercise.muscleGroup) score += WEIGHTS.muscleGroup;
    if (candidate.measure === exercise.measure) score += WEIGHTS.measure;
    if (candidate.level === 'advanced' && exercise.level !== 'advanced')
        score -= WEIGHTS.advancedLevel;
    return score - candidate.commonness;
};

/**
 * Returns every candidate that can replace `exercise`, best first. The best variant of each family
 * and implement precedes all others, so the first few results offer different equipment.
 * To respect available equipment or injuries, filter `candidates` first.
 */
export const findAlternatives = <Candidate extends ExerciseFacts>(
    exercise: ExerciseFacts,
    candidates: readonly Candidate[],
): Candidate[] => {
    const ranked = candidates
        .filter((candidate) => candidate.id !== exercise.id && canReplace(exercise, candidate))
        .map((candidate) => ({ candidate, score: scoreCandidate(exercise, candidate) }))
        .sort((a, b) => b.score - a.score)
        .map(({ candidate }) => candidate);
    const distinct = uniqBy(ranked, ({ familyId, equipment }) => [familyId, equipment[0]].join());
    return uniq([...distinct, ...ranked]);
};
