import { CONDITIONING_MOVEMENTS } from './conditioning';
import { STRENGTH_MOVEMENTS } from './strength';

/**
 * A movement is a slot in a session. Its value lists tiers of space-separated exercise ids in
 * order of preference. The model chooses within the first tier that the user can perform.
 */
export const MOVEMENTS = { ...STRENGTH_MOVEMENTS, ...CONDITIONING_MOVEMENTS };
export type Movement = keyof typeof MOVEMENTS;

/** Movements whose first exercise is the event of the sport itself. */
export const COMPETITION_MOVEMENTS: Movement[] = [
    'competitionSquat',
    'competitionBench',
    'competitionDeadlift',
    'run',
    'skiErg',
    'sledPush',
    'sledPull',
    'burpeeBroadJump',
    'rowErg',
    'farmersCarry',
    'sandbagLunge',
    'wallBall',
];

export const isCompetitionExercise = (movement: Movement, exerciseId: string): boolean =>
    COMPETITION_MOVEMENTS.includes(movement) && MOVEMENTS[movement][0] === exerciseId;
