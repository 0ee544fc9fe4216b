import { defineFamily } from '../../family';
import { ACCESSORY, ALTERNATING } from '../doses';
import { ANKLE_CUFF, BAND_ON_ONE_ANKLE, LEANING_FOR_RANGE } from '../phrases/hips';
import { HIPS_STILL, PAUSE_AT_TOP, RETURN_SLOWLY } from '../phrases/knees';
import { BACK_OFF_FLOOR } from '../phrases/squats';

export const hipFlexion = defineFamily({
    id: 'hip-flexion',
    pattern: 'trunkFlexion',
    muscleGroup: 'hips',
    mainMuscles: ['hipFlexors'],
    secondaryMuscles: ['quads', 'abs'],
    strains: ['hip'],
    level: 'beginner',
    position: 'standing',
    side: 'one',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        load: null,
        setup: [
            'Face away from the anchor and stand tall on the other leg.',
            'Ponte de espaldas al anclaje y apóyate en la otra pierna.',
            'Fique de costas para o ponto fixo e apoie-se na outra perna.',
        ],
        lift: [
            'Drive your knee up to hip height.',
            'Sube la rodilla hasta la altura de la cadera.',
            'Eleve o joelho até a altura do quadril.',
        ],
        lower: RETURN_SLOWLY,
    },
    cue: PAUSE_AT_TOP,
    mistake: LEANING_FOR_RANGE,
    variants: [
        {
            id: 'band-hip-flexion',
            name: [
                'Band hip flexion',
                'Flexión de cadera con banda',
                'Flexão de quadril com elástico',
            ],
            aka: [
                'Band knee drive',
                'Elevación de rodilla con banda',
                'Elevação de joelho com elástico',
            ],
            equipment: ['band'],
            steps: { load: BAND_ON_ONE_ANKLE },
        },
        {
            id: 'cable-hip-flexion',
            name: ['Cable hip flexion', 'Flexión de cadera en polea', 'Flexão de quadril na polia'],
            aka: [
                'Cable knee drive',
                'Elevación de rodilla en polea',
                'Elevação de joelho na polia',
            ],
            equipment: ['cable'],
            commonness: 4,
            steps: {
                load: ANKLE_CUFF,
                setup: [
                    'Face away from the pulley and stand tall on the other leg.',
                    'Ponte de espaldas a la polea y apóyate en la otra pierna.',
                    'Fique de costas para a polia e apoie-se na outra perna.',
                ],
            },
        },
        {
            id: 'psoas-march',
            name: ['Psoas march', 'Marcha de psoas con minibanda', 'Marcha do psoas com miniband'],
            equipment: ['band'],
            commonness: 4,
            position: 'supine',
            side: 'alternating',
            defaults: ALTERNATING,
            steps: {
                load: [
                    'Put a mini band around both feet.',
                    'Colócate una minibanda alrededor de los pies.',
                    'Coloque uma miniband ao redor dos pés.',
                ],
                setup: [
                    'Lie on your back with your knees above your hips.',
                    'Acuéstate boca arriba con las rodillas sobre la cadera.',
                    'Deite-se de costas com os joelhos acima do quadril.',
                ],
                lift: [
                    'Hold one knee in place while the other leg straightens.',
                    'Mantén una rodilla en su sitio mientras estiras la otra pierna.',
                    'Mantenha um joelho no lugar enquanto estende a outra perna.',
                ],
                lower: [
                    'Bring it back and change legs.',
                    'Recógela y cambia de pierna.',
                    'Recolha-a e troque de perna.',
                ],
            },
            cue: HIPS_STILL,
            mistake: BACK_OFF_FLOOR,
        },
        {
            id: 'supine-straight-leg-raise',
            name: [
                'Straight-leg raise',
                'Elevación de pierna recta',
                'Elevação de perna estendida',
            ],
            aka: [
                'SLR; Supine single-leg raise',
                'Elevación de pierna estirada',
                'Elevação da perna reta',
            ],
            equipment: ['bodyweight'],
            pattern: 'kneeExtension',
            muscleGroup: 'quads',
            mainMuscles: ['quads', 'hipFlexors'],
            secondaryMuscles: ['abs'],
            strains: [],
            position: 'supine',
            steps: {
                setup: [
                    'Lie on your back with one knee bent and the other leg straight.',
                    'Acuéstate boca arriba con una rodilla flexionada y la otra pierna estirada.',
                    'Deite-se de costas com um joelho flexionado e a outra perna estendida.',
                ],
                lift: [
                    'Tighten the straight thigh and lift it level with the other.',
                    'Aprieta el muslo de la pierna estirada y súbelo a la altura del otro.',
                    'Contraia a coxa da perna estendida e eleve-a até a altura da outra.',
                ],
            },
            mistake: BACK_OFF_FLOOR,
        },
    ],
});
