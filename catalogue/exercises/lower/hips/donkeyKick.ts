import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS } from '../doses';
import { MOVE_FROM_HIP } from '../phrases/hinges';
import { ALL_FOURS, ANKLE_WEIGHTS, ARCHING_FOR_HEIGHT, LEG_BACK_SLOWLY } from '../phrases/hips';
import { BAND_ABOVE_KNEES } from '../phrases/holds';

export const donkeyKick = defineFamily({
    id: 'donkey-kick',
    pattern: 'hipExtension',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings'],
    strains: ['wrist'],
    level: 'beginner',
    position: 'quadruped',
    side: 'one',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        load: null,
        setup: ALL_FOURS,
        kick: [
            'Keep one knee bent and press that sole towards the ceiling.',
            'Con una rodilla flexionada, empuja la planta de ese pie hacia el techo.',
            'Com um joelho flexionado, empurre a sola desse pé em direção ao teto.',
        ],
        lower: LEG_BACK_SLOWLY,
    },
    cue: MOVE_FROM_HIP,
    mistake: ARCHING_FOR_HEIGHT,
    variants: [
        {
            id: 'donkey-kick',
            name: ['Donkey kick', 'Patada de glúteo en cuadrupedia', 'Coice em quatro apoios'],
            aka: [
                'Glute kickback; Quadruped hip extension',
                'Patada de burro; Patada de glúteo',
                'Glúteo quatro apoios; Coice',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'straight-leg-donkey-kick',
            name: [
                'Straight-leg donkey kick',
                'Patada de glúteo con pierna estirada',
                'Glúteo em quatro apoios com perna estendida',
            ],
            aka: [
                'Quadruped straight-leg raise; Rear leg raise',
                'Elevación de pierna en cuadrupedia',
                'Coice com perna estendida',
            ],
            equipment: ['bodyweight'],
            steps: {
                kick: [
                    'Straighten one leg behind you and lift it to hip height.',
                    'Estira una pierna hacia atrás y súbela a la altura de la cadera.',
                    'Estenda uma perna para trás e eleve-a até a altura do quadril.',
                ],
            },
        },
        {
            id: 'band-donkey-kick',
            name: [
                'Band donkey kick',
                'Patada de glúteo en cuadrupedia con banda',
                'Coice em quatro apoios com elástico',
            ],
            equipment: ['band'],
            steps: { load: BAND_ABOVE_KNEES },
        },
        {
            id: 'ankle-weight-donkey-kick',
            name: [
                'Ankle weight donkey kick',
                'Patada de glúteo con tobillera lastrada',
                'Coice em quatro apoios com caneleira',
            ],
            aka: [
                'Weighted donkey kick',
                'Patada de burro con polainas',
                'Glúteo quatro apoios com caneleira',
            ],
            equipment: ['other'],
            steps: { load: ANKLE_WEIGHTS },
        },
        {
            id: 'dumbbell-donkey-kick',
            name: [
                'Dumbbell donkey kick',
                'Patada de glúteo con mancuerna',
                'Coice em quatro apoios com halter',
            ],
            aka: [
                'Dumbbell glute kickback',
                'Patada de burro con mancuerna',
                'Glúteo quatro apoios com halter',
            ],
            equipment: ['dumbbell'],
            defaults: ACCESSORY,
            steps: {
                kick: [
                    'Clamp a light dumbbell behind one knee and lift that thigh to hip height.',
                    'Sujeta una mancuerna ligera detrás de una rodilla y sube ese muslo a la altura de la cadera.',
                    'Prenda um halter leve atrás de um joelho e eleve essa coxa até a altura do quadril.',
                ],
            },
        },
        {
            id: 'smith-machine-donkey-kick',
            name: [
                'Smith machine donkey kick',
                'Patada de glúteo en máquina Smith',
                'Coice no Smith',
            ],
            aka: [
                'Smith machine glute kickback',
                'Patada de burro en multipower',
                'Glúteo quatro apoios no Smith',
            ],
            equipment: ['smith'],
            strains: ['wrist', 'lowerBack'],
            level: 'intermediate',
            defaults: ACCESSORY,
            steps: {
                load: [
                    'Leave the Smith bar unhooked on its safety stops, at about knee height.',
                    'Deja la barra de la Smith liberada sobre los topes, más o menos a la altura de la rodilla.',
                    'Deixe a barra do Smith destravada sobre os batentes, mais ou menos na altura do joelho.',
                ],
                kick: [
                    'Set the arch of one foot under the bar and press it up.',
                    'Coloca el arco de un pie bajo la barra y empújala hacia arriba.',
                    'Encaixe o meio de um pé sob a barra e empurre-a para cima.',
                ],
            },
        },
        {
            id: 'glute-rainbow',
            name: ['Glute rainbow', 'Patada arcoíris', 'Glúteo arco-íris'],
            aka: ['Rainbow kick; Rainbow leg lift', 'Arcoíris de glúteo', 'Coice arco-íris'],
            equipment: ['bodyweight'],
            commonness: 4,
            mainMuscles: ['glutes', 'abductors'],
            defaults: ACCESSORY,
            steps: {
                kick: [
                    'Straighten one leg and tap its toes out to the side.',
                    'Estira una pierna y toca el suelo por fuera con la punta del pie.',
                    'Estenda uma perna e toque o chão do lado de fora com a ponta do pé.',
                ],
                lower: [
                    'Draw a high arc to tap beyond the other foot, then arc back.',
                    'Dibuja un arco alto hasta tocar más allá del otro pie y regresa igual.',
                    'Desenhe um arco alto até tocar além do outro pé e volte do mesmo jeito.',
                ],
            },
        },
    ],
});
