import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BEARABLE_PRESSURE, PAUSE_ON_SPOT, ROLLING_ON_BONE } from './phrases';

const HIP_TO_KNEE: Translated = [
    'Roll slowly from just below the hip to just above the knee.',
    'Rueda despacio desde debajo de la cadera hasta encima de la rodilla.',
    'Role devagar, de logo abaixo do quadril até logo acima do joelho.',
];

const KNEE_TO_ANKLE: Translated = [
    'Roll slowly from just below the knee to just above the ankle.',
    'Rueda despacio desde debajo de la rodilla hasta encima del tobillo.',
    'Role devagar, de logo abaixo do joelho até logo acima do tornozelo.',
];

export const legRolling = defineFamily({
    id: 'leg-rolling',
    pattern: 'mobility',
    muscleGroup: 'quads',
    mainMuscles: ['quads'],
    secondaryMuscles: [],
    strains: [],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 1, workS: 45, restS: 15 },
    position: 'floorSeated',
    steps: { setup: null, roll: null, pause: PAUSE_ON_SPOT },
    cue: BEARABLE_PRESSURE,
    mistake: ROLLING_ON_BONE,
    variants: [
        {
            id: 'foam-roll-quads',
            name: ['Foam roll quads', 'Rodillo en cuádriceps', 'Liberação de quadríceps com rolo'],
            aka: [
                'Quad rolling; Quadriceps SMR',
                'Foam roller en cuádriceps',
                'Liberação miofascial de quadríceps',
            ],
            equipment: ['foamRoller'],
            position: 'prone',
            steps: {
                setup: [
                    'Lie face down on your forearms with the roller under your thighs.',
                    'Boca abajo y sobre los antebrazos, coloca el rodillo bajo los muslos.',
                    'De bruços e sobre os antebraços, coloque o rolo sob as coxas.',
                ],
                roll: HIP_TO_KNEE,
            },
        },
        {
            id: 'foam-roll-hamstrings',
            name: [
                'Foam roll hamstrings',
                'Rodillo en isquiotibiales',
                'Liberação de posteriores de coxa com rolo',
            ],
            aka: [
                'Hamstring roll; Hamstring SMR',
                'Foam roller en femorales',
                'Liberação miofascial de isquiotibiais',
            ],
            equipment: ['foamRoller'],
            muscleGroup: 'hamstrings',
            mainMuscles: ['hamstrings'],
            steps: {
                setup: [
                    'Sit with the roller under your thighs and lift your hips with your hands behind you.',
                    'Siéntate con el rodillo bajo los muslos y eleva la cadera apoyando las manos atrás.',
                    'Sente-se com o rolo sob as coxas e eleve o quadril apoiando as mãos atrás.',
                ],
                roll: HIP_TO_KNEE,
            },
        },
        {
            id: 'foam-roll-calves',
            name: [
                'Foam roll calves',
                'Rodillo en pantorrillas',
                'Liberação de panturrilhas com rolo',
            ],
            aka: ['Calves SMR; Calf rolling', 'Foam roller en gemelos', 'Rolo nos gémeos'],
            equipment: ['foamRoller'],
            muscleGroup: 'calves',
            mainMuscles: ['calves'],
            steps: {
                setup: [
                    'Sit with the roller under your calves and lift your hips with your hands behind you.',
                    'Siéntate con el rodillo bajo las pantorrillas y eleva la cadera apoyando las manos atrás.',
                    'Sente-se com o rolo sob as panturrilhas e eleve o quadril apoiando as mãos atrás.',
                ],
                roll: KNEE_TO_ANKLE,
            },
        },
        {
            id: 'foam-roll-glutes',
            name: ['Foam roll glutes', 'Rodillo en glúteos', 'Liberação de glúteos com rolo'],
            aka: [
                'Piriformis SMR; Glute rolling',
                'Foam roller en piriforme',
                'Liberação do piriforme',
            ],
            equipment: ['foamRoller'],
            muscleGroup: 'glutes',
            mainMuscles: ['glutes'],
            side: 'one',
            steps: {
                setup: [
                    'Sit on the roller with your hands behind you and one ankle over the other knee.',
                    'Siéntate en el rodillo con las manos atrás y un tobillo sobre la otra rodilla.',
                    'Sente-se no rolo com as mãos atrás e um tornozelo sobre o outro joelho.',
                ],
                roll: [
                    'Lean onto the glute of the crossed leg and roll in short strokes.',
                    'Carga el peso en el glúteo de la pierna cruzada y rueda en tramos cortos.',
                    'Jogue o peso no glúteo da perna cruzada e role em movimentos curtos.',
                ],
            },
        },
        {
            id: 'foam-roll-it-band',
            name: [
                'Foam roll IT band',
                'Rodillo en banda iliotibial',
                'Liberação da banda iliotibial com rolo',
            ],
            aka: [
                'Iliotibial band SMR; Outer thigh roll',
                'Foam roller en cintilla iliotibial',
                'Liberação da lateral da coxa',
            ],
            equipment: ['foamRoller'],
            muscleGroup: 'hips',
            mainMuscles: ['abductors'],
            secondaryMuscles: ['quads'],
            position: 'sideLying',
            side: 'one',
            steps: {
                setup: [
                    'Lie on your side on one forearm, roller under your thigh and top foot planted in front.',
                    'De lado y sobre un antebrazo, pon el rodillo bajo el muslo y apoya delante el otro pie.',
                    'De lado e sobre um antebraço, ponha o rolo sob a coxa e apoie o outro pé à frente.',
                ],
                roll: HIP_TO_KNEE,
            },
        },
        {
            id: 'foam-roll-adductors',
            name: ['Foam roll adductors', 'Rodillo en aductores', 'Liberação de adutores com rolo'],
            aka: ['Inner thigh roll', '', ''],
            equipment: ['foamRoller'],
            muscleGroup: 'hips',
            mainMuscles: ['adductors'],
            position: 'prone',
            side: 'one',
            steps: {
                setup: [
                    'Lie face down with one knee out to the side and the roller under that inner thigh.',
                    'Boca abajo, abre una rodilla hacia el lado y pon el rodillo bajo la cara interna del muslo.',
                    'De bruços, abra um joelho para o lado e ponha o rolo sob a parte interna da coxa.',
                ],
                roll: HIP_TO_KNEE,
            },
        },
        {
            id: 'foam-roll-shins',
            name: [
                'Foam roll shins',
                'Rodillo en tibiales',
                'Liberação do tibial anterior com rolo',
            ],
            aka: ['Anterior tibialis SMR', '', ''],
            equipment: ['foamRoller'],
            commonness: 4,
            muscleGroup: 'calves',
            mainMuscles: ['shins'],
            position: 'quadruped',
            steps: {
                setup: [
                    'With your hands on the floor, kneel with the muscle beside each shin bone on the roller.',
                    'Con las manos en el suelo, apoya en el rodillo el músculo que va junto a cada tibia.',
                    'Com as mãos no chão, apoie no rolo o músculo que fica ao lado de cada tíbia.',
                ],
                roll: KNEE_TO_ANKLE,
            },
        },
        {
            id: 'foot-ball-roll',
            name: [
                'Foot ball roll',
                'Masaje plantar con pelota',
                'Liberação da sola do pé com bolinha',
            ],
            aka: [
                'Plantar fascia roll; Foot SMR',
                'Liberación de la fascia plantar',
                'Liberação da fáscia plantar',
            ],
            equipment: ['other'],
            muscleGroup: 'calves',
            mainMuscles: ['calves'],
            position: 'standing',
            side: 'one',
            steps: {
                setup: [
                    'Stand with a small, firm ball under one foot.',
                    'De pie, pisa una pelota pequeña y firme.',
                    'Em pé, pise em uma bolinha firme.',
                ],
                roll: [
                    'Roll it slowly from your heel to the base of your toes.',
                    'Hazla rodar despacio del talón a la base de los dedos.',
                    'Role-a devagar do calcanhar até a base dos dedos.',
                ],
            },
        },
    ],
});
