import type { Profile } from '../profile/profile';
import { noonOf, type LocalDate } from '../time/localDate';

export interface Body {
    sex: NonNullable<Profile['sex']>;
    ageYears: number;
    heightCm: number;
    weightKg: number;
}

const BODY_FACTS = ['sex', 'birthYear', 'heightCm', 'weightKg'] as const;
type BodyFact = (typeof BODY_FACTS)[number];

export type BodyFacts = Pick<Profile, 'sex' | 'birthYear' | 'heightCm'> & {
    weightKg: number | null;
};

type BodyResult = { kind: 'known'; body: Body } | { kind: 'missing'; facts: BodyFact[] };

/** The energy in a kilogram of body weight gained or lost. */
export const KCAL_PER_KG = 7700;

const ACTIVITY_FACTOR = 1.4;
const SEX_OFFSET_KCAL = { female: -161, male: 5 };

export const bodyOf = (facts: BodyFacts, today: LocalDate): BodyResult => {
    const { sex, birthYear, heightCm, weightKg } = facts;
    if (sex === null || birthYear === null || heightCm === null || weightKg === null)
        return { kind: 'missing', facts: BODY_FACTS.filter((fact) => facts[fact] === null) };
    const ageYears = noonOf(today).getFullYear() - birthYear;
    return { kind: 'known', body: { sex, ageYears, heightCm, weightKg } };
};

/** Resting energy by Mifflin–St Jeor, raised for daily activity. */
export const maintenanceKcal = ({ sex, ageYears, heightCm, weightKg }: Body): number =>
    Math.round(
        (10 * weightKg + 6.25 * heightCm - 5 * ageYears + SEX_OFFSET_KCAL[sex]) * ACTIVITY_FACTOR,
    );
