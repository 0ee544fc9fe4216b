import { defineFamily } from '../../family';
import { ACCESSORY, COMPOUND, HIGH_REPS, MODERATE, PER_SIDE } from '../doses';
import {
    BAR_AT_THIGHS,
    DUMBBELLS_AT_THIGHS,
    HINGE_TO_STRETCH,
    HIPS_BACK_NOT_DOWN,
    HIPS_FORWARD,
    ROUNDING_FOR_DEPTH,
    SMITH_AT_THIGHS,
    WIDE_BAR_AT_HIPS,
} from '../phrases/hinges';
import { BAND_IN_HANDS } from '../phrases/holds';
import { WEIGHT_ON_FRONT_LEG } from '../phrases/lunges';
import { KETTLEBELL_IN_BOTH_HANDS, KICKSTAND, TRAP_BAR_HELD } from '../phrases/squats';
import { HIP_WIDTH, WIDE_STANCE } from '../phrases/stances';

export const romanianDeadlift = defineFamily({
    id: 'romanian-deadlift',
    pattern: 'hinge',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['lowerBack', 'adductors', 'forearms'],
    strains: ['lowerBack', 'hip'],
    level: 'intermediate',
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    defaults: MODERATE,
    steps: { hold: BAR_AT_THIGHS, stance: HIP_WIDTH, lower: HINGE_TO_STRETCH, rise: HIPS_FORWARD },
    cue: HIPS_BACK_NOT_DOWN,
    mistake: ROUNDING_FOR_DEPTH,
    variants: [
        {
            id: 'barbell-romanian-deadlift',
            name: [
                'Barbell Romanian deadlift',
                'Peso muerto rumano con barra',
                'Levantamento terra romeno com barra',
            ],
            aka: [
                'Romanian deadlift; RDL; Barbell RDL',
                'Peso muerto rumano; PMR',
                'Terra romeno; Peso morto romeno',
            ],
            equipment: ['barbell'],
            commonness: 1,
        },
        {
            id: 'dumbbell-romanian-deadlift',
            name: [
                'Dumbbell Romanian deadlift',
                'Peso muerto rumano con mancuernas',
                'Levantamento terra romeno com halteres',
            ],
            aka: [
                'Dumbbell RDL',
                'Rumano con mancuernas',
                'Terra romeno com halteres; RDL com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 1,
            level: 'beginner',
            steps: { hold: DUMBBELLS_AT_THIGHS },
        },
        {
            id: 'kettlebell-romanian-deadlift',
            name: [
                'Kettlebell Romanian deadlift',
                'Peso muerto rumano con pesa rusa',
                'Levantamento terra romeno com kettlebell',
            ],
            aka: ['Kettlebell RDL', 'Rumano con kettlebell', 'Stiff com kettlebell'],
            equipment: ['kettlebell'],
            level: 'beginner',
            steps: { hold: KETTLEBELL_IN_BOTH_HANDS },
        },
        {
            id: 'smith-machine-romanian-deadlift',
            name: [
                'Smith machine Romanian deadlift',
                'Peso muerto rumano en máquina Smith',
                'Levantamento terra romeno no Smith',
            ],
            aka: ['Smith RDL', 'Peso muerto rumano en multipower', 'RDL no Smith'],
            equipment: ['smith'],
            steps: { hold: SMITH_AT_THIGHS },
        },
        {
            id: 'trap-bar-romanian-deadlift',
            name: [
                'Trap bar Romanian deadlift',
                'Peso muerto rumano con barra hexagonal',
                'Levantamento terra romeno com barra hexagonal',
            ],
            aka: ['Trap bar RDL; Hex bar RDL', 'Rumano con trap bar', 'Stiff com barra hexagonal'],
            equipment: ['trapBar'],
            grip: 'neutral',
            steps: { hold: TRAP_BAR_HELD },
        },
        {
            id: 'cable-romanian-deadlift',
            name: [
                'Cable Romanian deadlift',
                'Peso muerto rumano en polea',
                'Levantamento terra romeno na polia',
            ],
            aka: ['Cable RDL', 'Rumano en polea baja', 'Stiff na polia; Stiff no cabo'],
            equipment: ['cable'],
            level: 'beginner',
            defaults: ACCESSORY,
            steps: {
                hold: [
                    'Face a low pulley, hold its bar with long arms and take two steps back.',
                    'Ponte frente a una polea baja, sujeta la barra con los brazos estirados y retrocede dos pasos.',
                    'Fique de frente para a polia baixa, segure a barra com os braços estendidos e recue dois passos.',
                ],
            },
        },
        {
            id: 'band-romanian-deadlift',
            name: [
                'Band Romanian deadlift',
                'Peso muerto rumano con banda',
                'Levantamento terra romeno com elástico',
            ],
            aka: ['Band RDL', 'Rumano con goma', 'Stiff com elástico'],
            equipment: ['band'],
            level: 'beginner',
            defaults: HIGH_REPS,
            steps: { hold: BAND_IN_HANDS },
        },
        {
            id: 'landmine-romanian-deadlift',
            name: [
                'Landmine Romanian deadlift',
                'Peso muerto rumano con landmine',
                'Levantamento terra romeno no landmine',
            ],
            aka: ['Landmine RDL', 'Rumano con landmine', 'Stiff no landmine'],
            equipment: ['landmine', 'barbell'],
            level: 'beginner',
            steps: {
                hold: [
                    'Face the landmine and hold the end of the bar in both hands, arms long.',
                    'Ponte de frente al landmine y sujeta el extremo de la barra con ambas manos y los brazos estirados.',
                    'Fique de frente para o landmine e segure a ponta da barra com as duas mãos e os braços estendidos.',
                ],
            },
        },
        {
            id: 'deficit-romanian-deadlift',
            name: [
                'Deficit Romanian deadlift',
                'Peso muerto rumano con déficit',
                'Levantamento terra romeno com déficit',
            ],
            aka: ['Deficit RDL', 'Rumano sobre step', 'Stiff no step'],
            equipment: ['barbell', 'box'],
            commonness: 4,
            level: 'advanced',
            steps: {
                stance: [
                    'Stand on a low platform so that the plates can pass below your feet.',
                    'Súbete a una plataforma baja para que los discos puedan bajar más que los pies.',
                    'Suba em uma plataforma baixa para que as anilhas possam passar da linha dos pés.',
                ],
            },
        },
        {
            id: 'snatch-grip-romanian-deadlift',
            name: [
                'Snatch-grip Romanian deadlift',
                'Peso muerto rumano con agarre de arranque',
                'Levantamento terra romeno com pegada de snatch',
            ],
            aka: ['Wide-grip RDL', 'Rumano con agarre ancho', 'RDL com pegada aberta'],
            equipment: ['barbell'],
            commonness: 4,
            secondaryMuscles: ['upperBack', 'lowerBack', 'traps', 'forearms'],
            grip: 'wide',
            defaults: COMPOUND,
            steps: { hold: WIDE_BAR_AT_HIPS },
        },
        {
            id: 'sumo-romanian-deadlift',
            name: ['Sumo Romanian deadlift', 'Peso muerto rumano sumo', 'Stiff sumô'],
            aka: [
                'Wide-stance RDL; Wide-stance stiff-leg deadlift',
                'Rumano con piernas abiertas',
                'Terra romeno sumô; Stiff com pernas afastadas',
            ],
            equipment: ['barbell'],
            mainMuscles: ['hamstrings', 'glutes', 'adductors'],
            secondaryMuscles: ['lowerBack', 'forearms'],
            stance: 'wide',
            steps: { stance: WIDE_STANCE },
        },
        {
            id: 'dumbbell-b-stance-romanian-deadlift',
            name: [
                'Dumbbell B-stance Romanian deadlift',
                'Peso muerto rumano B-stance con mancuernas',
                'Stiff B-stance com halteres',
            ],
            aka: [
                'Kickstand RDL; Staggered-stance RDL; B-stance RDL',
                'Peso muerto rumano asimétrico',
                'Stiff com base assimétrica',
            ],
            equipment: ['dumbbell'],
            stance: 'staggered',
            side: 'one',
            defaults: PER_SIDE,
            steps: { hold: DUMBBELLS_AT_THIGHS, stance: KICKSTAND },
            cue: WEIGHT_ON_FRONT_LEG,
        },
        {
            id: 'barbell-b-stance-romanian-deadlift',
            name: [
                'Barbell B-stance Romanian deadlift',
                'Peso muerto rumano B-stance con barra',
                'Stiff B-stance com barra',
            ],
            aka: [
                'Barbell kickstand RDL',
                'Rumano asimétrico con barra',
                'Stiff assimétrico com barra',
            ],
            equipment: ['barbell'],
            commonness: 4,
            stance: 'staggered',
            side: 'one',
            defaults: PER_SIDE,
            steps: { stance: KICKSTAND },
            cue: WEIGHT_ON_FRONT_LEG,
        },
    ],
});
