import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS } from '../doses';
import { BALLS_ON_EDGE, BIG_TOE, HEELS_DOWN, HEELS_UP, SHORT_BOUNCES } from '../phrases/ankles';
import {
    BAND_IN_HANDS,
    BAR_ON_BACK,
    DUMBBELLS_AT_SIDES,
    HANDS_ON_HIPS,
    KETTLEBELLS_AT_SIDES,
    SMITH_ON_BACK,
} from '../phrases/holds';
import { FACE_SUPPORT } from '../phrases/knees';

export const standingCalfRaise = defineFamily({
    id: 'standing-calf-raise',
    pattern: 'calf',
    muscleGroup: 'calves',
    mainMuscles: ['calves'],
    secondaryMuscles: [],
    strains: ['ankle'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        hold: BAR_ON_BACK,
        feet: [
            'Set your feet hip-width apart, knees straight.',
            'Separa los pies al ancho de la cadera, con las rodillas estiradas.',
            'Afaste os pés na largura do quadril, com os joelhos estendidos.',
        ],
        rise: HEELS_UP,
        lower: HEELS_DOWN,
    },
    cue: BIG_TOE,
    mistake: SHORT_BOUNCES,
    variants: [
        {
            id: 'standing-calf-raise',
            name: [
                'Standing calf raise',
                'Elevación de talones de pie',
                'Elevação de panturrilha em pé',
            ],
            aka: [
                'Calf raise; Bodyweight calf raise; Heel raise',
                'Elevación de gemelos; Elevación de pantorrillas; Gemelos de pie',
                'Panturrilha em pé; Elevação de calcanhares; Gémeos em pé',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
            steps: { hold: HANDS_ON_HIPS },
        },
        {
            id: 'machine-standing-calf-raise',
            name: [
                'Machine standing calf raise',
                'Elevación de talones de pie en máquina',
                'Panturrilha em pé na máquina',
            ],
            aka: [
                'Calf machine',
                'Gemelos de pie en máquina; Pantorrillas en máquina',
                'Elevação de panturrilha em pé na máquina; Gêmeos em pé na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
            defaults: ACCESSORY,
            steps: {
                hold: [
                    'Fit your shoulders under the pads and stand tall.',
                    'Encaja los hombros bajo las almohadillas y estira el cuerpo.',
                    'Encaixe os ombros sob as almofadas e estenda o corpo.',
                ],
                feet: BALLS_ON_EDGE,
            },
        },
        {
            id: 'dumbbell-standing-calf-raise',
            name: [
                'Dumbbell standing calf raise',
                'Elevación de talones con mancuernas',
                'Panturrilha em pé com halteres',
            ],
            aka: [
                'Dumbbell calf raise',
                'Elevación de gemelos de pie con mancuernas',
                'Elevação de panturrilha com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            steps: { hold: DUMBBELLS_AT_SIDES },
        },
        {
            id: 'barbell-standing-calf-raise',
            name: [
                'Barbell standing calf raise',
                'Elevación de talones con barra',
                'Panturrilha em pé com barra',
            ],
            aka: [
                'Barbell calf raise',
                'Elevación de gemelos de pie con barra',
                'Elevação de panturrilha com barra',
            ],
            equipment: ['barbell', 'rack'],
            strains: ['ankle', 'lowerBack'],
            level: 'intermediate',
            defaults: ACCESSORY,
        },
        {
            id: 'smith-machine-calf-raise',
            name: [
                'Smith machine calf raise',
                'Elevación de talones en máquina Smith',
                'Panturrilha em pé no Smith',
            ],
            aka: [
                'Smith machine standing calf raise',
                'Gemelos en multipower',
                'Elevação de panturrilha no Smith',
            ],
            equipment: ['smith', 'box'],
            commonness: 2,
            defaults: ACCESSORY,
            steps: { hold: SMITH_ON_BACK, feet: BALLS_ON_EDGE },
        },
        {
            id: 'kettlebell-calf-raise',
            name: [
                'Kettlebell calf raise',
                'Elevación de talones con pesas rusas',
                'Panturrilha em pé com kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            steps: { hold: KETTLEBELLS_AT_SIDES },
        },
        {
            id: 'band-calf-raise',
            name: [
                'Band calf raise',
                'Elevación de talones con banda',
                'Panturrilha em pé com elástico',
            ],
            equipment: ['band'],
            steps: { hold: BAND_IN_HANDS },
        },
        {
            id: 'step-calf-raise',
            name: ['Step calf raise', 'Elevación de talones en escalón', 'Panturrilha no degrau'],
            aka: ['Deficit calf raise; Stair calf raise', 'Gemelos en step', 'Panturrilha no step'],
            equipment: ['box'],
            commonness: 2,
            steps: { hold: FACE_SUPPORT, feet: BALLS_ON_EDGE },
        },
        {
            id: 'bent-knee-calf-raise',
            name: [
                'Bent-knee calf raise',
                'Elevación de talones con rodillas flexionadas',
                'Panturrilha com joelhos flexionados',
            ],
            aka: ['Standing soleus raise', 'Elevación de sóleo de pie', 'Sóleo em pé'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['quads'],
            steps: {
                hold: FACE_SUPPORT,
                feet: [
                    'Bend your knees about halfway and hold that angle.',
                    'Flexiona las rodillas hasta la mitad y mantén ese ángulo.',
                    'Flexione os joelhos até a metade e mantenha esse ângulo.',
                ],
            },
        },
        {
            id: 'barbell-rocking-calf-raise',
            name: [
                'Barbell rocking calf raise',
                'Elevación de talones y puntas con barra',
                'Elevação de calcanhares e pontas com barra',
            ],
            aka: [
                'Rocking standing calf raise',
                'Balanceo talón-punta con barra',
                'Balanço calcanhar-ponta com barra',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            mainMuscles: ['calves', 'shins'],
            strains: ['ankle', 'lowerBack'],
            level: 'intermediate',
            steps: {
                lower: [
                    'Lower them, then rock back and lift your toes.',
                    'Bájalos, pasa el peso atrás y levanta las puntas.',
                    'Desça-os, passe o peso para trás e eleve as pontas dos pés.',
                ],
            },
        },
        {
            id: 'donkey-calf-raise',
            name: ['Donkey calf raise', 'Elevación de talones tipo burro', 'Panturrilha burrinho'],
            aka: ['Bent-over calf raise', 'Gemelos tipo burro', 'Gêmeos burrinho'],
            equipment: ['box', 'bench'],
            position: 'bentOver',
            steps: {
                hold: [
                    'Fold forward at the hips and rest your hands on a bench.',
                    'Inclínate desde la cadera y apoya las manos en un banco.',
                    'Incline-se a partir do quadril e apoie as mãos em um banco.',
                ],
                feet: BALLS_ON_EDGE,
            },
        },
        {
            id: 'machine-donkey-calf-raise',
            name: [
                'Machine donkey calf raise',
                'Elevación de talones tipo burro en máquina',
                'Panturrilha burrinho na máquina',
            ],
            equipment: ['machine'],
            commonness: 4,
            position: 'bentOver',
            defaults: ACCESSORY,
            steps: {
                hold: [
                    'Fold forward onto your forearms with the pad across the back of your hips.',
                    'Inclínate sobre los antebrazos con el cojín apoyado sobre el sacro.',
                    'Incline-se sobre os antebraços com a almofada apoiada sobre o sacro.',
                ],
                feet: BALLS_ON_EDGE,
            },
        },
    ],
});
