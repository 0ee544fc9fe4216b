import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { HANGING_ON_RAILS } from '../advice';
import { EASE_OFF } from './phrases';

const CLIMB_STEPS: Translated = [
    'Climb one step at a time at an even rhythm.',
    'Sube los escalones de uno en uno, a ritmo constante.',
    'Suba um degrau de cada vez, em ritmo constante.',
];

export const stepper = defineFamily({
    id: 'stepper',
    pattern: 'cardio',
    muscleGroup: 'cardio',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['calves', 'hamstrings'],
    strains: ['knee'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 1, workS: 600, restS: 60 },
    position: 'standing',
    steps: {
        setup: [
            'Step onto the pedals and take the moving handles.',
            'Súbete a los pedales y toma los agarres móviles.',
            'Suba nos pedais e segure as hastes móveis.',
        ],
        stride: [
            'Glide your feet round as you push and pull with your arms.',
            'Desliza los pies en círculo mientras empujas y tiras con los brazos.',
            'Deslize os pés em círculo enquanto empurra e puxa com os braços.',
        ],
        finish: EASE_OFF,
    },
    cue: [
        'Stay upright and push through your whole foot.',
        'Mantén el torso erguido y empuja con todo el pie.',
        'Mantenha o tronco ereto e empurre com o pé inteiro.',
    ],
    mistake: HANGING_ON_RAILS,
    variants: [
        {
            id: 'elliptical',
            name: ['Elliptical', 'Elíptica', 'Elíptico'],
            aka: [
                'Elliptical trainer; Cross trainer; Elliptical machine',
                'Bicicleta elíptica',
                'Transport; Elíptica',
            ],
            equipment: ['cardioMachine'],
            commonness: 2,
            strains: [],
            defaults: { sets: 1, workS: 900, restS: 60 },
            mistake: [
                'Using so little resistance that momentum does the work.',
                'Usar tan poca resistencia que todo lo haga la inercia.',
                'Usar tão pouca carga que o embalo faça o trabalho.',
            ],
        },
        {
            id: 'stair-climber',
            name: ['Stair climber', 'Escaladora', 'Simulador de escada'],
            aka: [
                'StairMaster; Stair machine; Step mill; Stepper',
                'Máquina de escaleras',
                'Escada ergométrica; Máquina de degraus',
            ],
            equipment: ['cardioMachine'],
            commonness: 2,
            steps: {
                setup: [
                    'Step on, rest your fingers on the rails and start slowly.',
                    'Súbete, apoya los dedos en los pasamanos y empieza despacio.',
                    'Suba, apoie os dedos nos corrimãos e comece devagar.',
                ],
                stride: CLIMB_STEPS,
            },
        },
        {
            id: 'stair-climb',
            name: ['Stair climb', 'Subir escaleras', 'Subida de escadas'],
            aka: ['Stairs; Stair run', 'Gradas', 'Subir escadas; Escadaria'],
            equipment: ['bodyweight'],
            defaults: { sets: 5, workS: 60, restS: 60 },
            steps: {
                setup: [
                    'Find a clear, dry flight of stairs.',
                    'Busca un tramo de escaleras despejado y seco.',
                    'Procure um lance de escada livre e seco.',
                ],
                stride: CLIMB_STEPS,
                finish: [
                    'Walk back down slowly to recover.',
                    'Baja caminando despacio para recuperarte.',
                    'Desça caminhando devagar para se recuperar.',
                ],
            },
        },
        {
            id: 'vertical-climber',
            name: ['Vertical climber', 'Escalador vertical', 'Escalador vertical'],
            aka: ['VersaClimber', '', 'Simulador de escalada'],
            equipment: ['cardioMachine'],
            commonness: 4,
            secondaryMuscles: ['lats', 'calves', 'frontDelts'],
            strains: ['knee', 'shoulder'],
            level: 'intermediate',
            defaults: { sets: 5, workS: 60, restS: 60 },
            steps: {
                stride: [
                    'Press one hand and foot down as the other side rises.',
                    'Empuja hacia abajo una mano y un pie mientras sube el otro lado.',
                    'Empurre uma mão e um pé para baixo enquanto o outro lado sobe.',
                ],
            },
            mistake: [
                'Slamming the pedals into their end stops.',
                'Golpear los pedales contra los topes.',
                'Bater os pedais no fim do curso.',
            ],
        },
    ],
});
