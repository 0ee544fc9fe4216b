import { defineFamily } from '../../family';
import { STAY_IN_POSE } from '../phrases';

export const floorPose = defineFamily({
    id: 'floor-pose',
    pattern: 'stretch',
    muscleGroup: 'back',
    mainMuscles: ['lowerBack', 'lats'],
    secondaryMuscles: ['glutes'],
    strains: ['knee'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 40, restS: 15 },
    position: 'kneeling',
    steps: {
        setup: [
            'Kneel with your big toes together and sit back on your heels.',
            'Arrodíllate con los pies juntos y siéntate sobre los talones.',
            'Ajoelhe-se com os pés juntos e sente-se sobre os calcanhares.',
        ],
        enter: [
            'Walk your hands forward and rest your forehead on the floor.',
            'Camina con las manos hacia delante y apoya la frente en el suelo.',
            'Caminhe com as mãos para a frente e apoie a testa no chão.',
        ],
        hold: STAY_IN_POSE,
    },
    cue: [
        'Let go a little more each time you breathe out.',
        'Suelta un poco más con cada exhalación.',
        'Relaxe um pouco mais a cada expiração.',
    ],
    mistake: [
        'Pushing past mild tension into pain.',
        'Pasar de una tensión suave al dolor.',
        'Passar da tensão leve para a dor.',
    ],
    variants: [
        {
            id: 'childs-pose',
            name: ['Child’s pose', 'Postura del niño', 'Postura da criança'],
            aka: [
                'Balasana; Child pose',
                'Balasana; Estiramiento del niño',
                'Balasana; Posição da criança',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
    ],
});
