import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { SLACK_SHOULDERS } from '../advice';
import { HANG_OVERHAND, HOLD_AND_BREATHE, HOLD_THEN_SWITCH } from '../phrases';

const TUCK_TO_LEVEL: Translated = [
    'Tuck your knees and press the bar down until your back is level with the floor.',
    'Recoge las rodillas y empuja la barra hacia abajo hasta dejar la espalda horizontal.',
    'Recolha os joelhos e empurre a barra para baixo até as costas ficarem na horizontal.',
];

const ROLL_THROUGH: Translated = [
    'Hang from the rings, tuck and roll backwards between your arms.',
    'Cuélgate de las anillas, agrúpate y gira hacia atrás entre los brazos.',
    'Pendure-se nas argolas, grupe o corpo e gire para trás entre os braços.',
];

export const lever = defineFamily({
    id: 'lever',
    pattern: 'gymnastics',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'abs'],
    secondaryMuscles: ['upperBack', 'rearDelts', 'triceps'],
    strains: ['shoulder', 'elbow'],
    level: 'advanced',
    measure: 'time',
    defaults: { sets: 4, workS: 10, restS: 120 },
    position: 'hanging',
    steps: {
        setup: HANG_OVERHAND,
        enter: [
            'Press the bar down with straight arms until your whole body is level, face up.',
            'Empuja la barra hacia abajo con los brazos rectos hasta quedar horizontal, boca arriba.',
            'Empurre a barra para baixo com os braços retos até ficar na horizontal, de barriga para cima.',
        ],
        hold: HOLD_AND_BREATHE,
    },
    cue: [
        'Keep your elbows locked and your whole body tense.',
        'Mantén los codos bloqueados y todo el cuerpo en tensión.',
        'Mantenha os cotovelos travados e o corpo todo contraído.',
    ],
    mistake: [
        'Letting the hips drop below the shoulders.',
        'Dejar la cadera más baja que los hombros.',
        'Deixar o quadril mais baixo que os ombros.',
    ],
    variants: [
        {
            id: 'front-lever',
            name: ['Front lever', 'Front lever', 'Front lever'],
            aka: ['Front lever hold', 'Plancha frontal en barra', 'Prancha frontal na barra'],
            equipment: ['pullUpBar'],
        },
        {
            id: 'tuck-front-lever',
            name: ['Tuck front lever', 'Front lever agrupado', 'Front lever grupado'],
            aka: ['Front lever tuck', 'Front lever tuck', 'Front lever tuck'],
            equipment: ['pullUpBar'],
            level: 'intermediate',
            defaults: { sets: 4, workS: 15, restS: 90 },
            steps: { enter: TUCK_TO_LEVEL },
        },
        {
            id: 'straddle-front-lever',
            name: [
                'Straddle front lever',
                'Front lever con piernas abiertas',
                'Front lever com pernas afastadas',
            ],
            equipment: ['pullUpBar'],
            commonness: 4,
            steps: {
                enter: [
                    'Spread your straight legs wide and press the bar down until you are level, face up.',
                    'Abre bien las piernas estiradas y empuja la barra hasta quedar horizontal, boca arriba.',
                    'Afaste bem as pernas estendidas e empurre a barra até ficar na horizontal, de barriga para cima.',
                ],
            },
        },
        {
            id: 'front-lever-raise',
            name: ['Front lever raise', 'Elevaciones a front lever', 'Elevação para front lever'],
            equipment: ['pullUpBar'],
            commonness: 4,
            measure: 'reps',
            defaults: { sets: 3, reps: 4, workS: 25, restS: 120 },
            steps: {
                hold: [
                    'Lower back to the hang without bending your arms.',
                    'Vuelve a la suspensión sin flexionar los brazos.',
                    'Volte à suspensão sem flexionar os braços.',
                ],
            },
            mistake: [
                'Folding at the hips on the way up.',
                'Doblar la cadera al subir.',
                'Dobrar o quadril na subida.',
            ],
        },
        {
            id: 'tuck-front-lever-row',
            name: [
                'Tuck front lever row',
                'Remo en front lever agrupado',
                'Remada em front lever grupado',
            ],
            aka: ['Front lever pull-up', '', ''],
            equipment: ['pullUpBar'],
            commonness: 4,
            pattern: 'horizontalPull',
            mainMuscles: ['lats', 'upperBack'],
            secondaryMuscles: ['biceps', 'abs'],
            measure: 'reps',
            defaults: { sets: 3, reps: 5, workS: 25, restS: 120 },
            steps: {
                enter: TUCK_TO_LEVEL,
                hold: [
                    'Stay level as you row your body to the bar and lower again.',
                    'Sin perder la horizontal, acerca el cuerpo a la barra y vuelve a bajar.',
                    'Sem sair da horizontal, puxe o corpo até a barra e desça de novo.',
                ],
            },
            cue: [
                'Pull the bar towards your waist.',
                'Tira de la barra hacia la cintura.',
                'Puxe a barra em direção à cintura.',
            ],
        },
        {
            id: 'back-lever',
            name: ['Back lever', 'Back lever', 'Back lever'],
            aka: ['', 'Plancha dorsal', 'Prancha dorsal'],
            equipment: ['rings'],
            mainMuscles: ['frontDelts', 'chest', 'lats'],
            secondaryMuscles: ['biceps', 'lowerBack', 'glutes'],
            steps: {
                setup: ROLL_THROUGH,
                enter: [
                    'Straighten your body and lower until it is level, face down.',
                    'Estira el cuerpo y baja hasta quedar horizontal, boca abajo.',
                    'Estenda o corpo e desça até a horizontal, de barriga para baixo.',
                ],
            },
        },
        {
            id: 'tuck-back-lever',
            name: ['Tuck back lever', 'Back lever agrupado', 'Back lever grupado'],
            equipment: ['rings'],
            commonness: 4,
            mainMuscles: ['frontDelts', 'chest', 'lats'],
            secondaryMuscles: ['biceps', 'lowerBack'],
            level: 'intermediate',
            steps: {
                setup: ROLL_THROUGH,
                enter: [
                    'Stop with your knees tucked and your back level, face down.',
                    'Detente con las rodillas recogidas y la espalda horizontal, boca abajo.',
                    'Pare com os joelhos recolhidos e as costas na horizontal, de barriga para baixo.',
                ],
            },
        },
        {
            id: 'skin-the-cat',
            name: ['Skin the cat', 'Skin the cat', 'Skin the cat'],
            aka: ['German hang pull-through', 'Vuelta alemana', 'Giro nas argolas'],
            equipment: ['rings'],
            secondaryMuscles: ['frontDelts', 'biceps', 'chest'],
            level: 'intermediate',
            measure: 'reps',
            defaults: { sets: 3, reps: 3, workS: 30, restS: 90 },
            steps: {
                setup: ROLL_THROUGH,
                enter: [
                    'Lower your feet towards the floor as far as your shoulders allow.',
                    'Baja los pies hacia el suelo hasta donde lo permitan los hombros.',
                    'Desça os pés em direção ao chão até onde os ombros permitirem.',
                ],
                hold: [
                    'Tuck again and roll back to the hang.',
                    'Agrúpate de nuevo y deshaz el giro.',
                    'Grupe o corpo de novo e desfaça o giro.',
                ],
            },
            cue: [
                'Keep your arms straight and turn slowly.',
                'Mantén los brazos rectos y gira despacio.',
                'Mantenha os braços retos e gire devagar.',
            ],
            mistake: SLACK_SHOULDERS,
        },
        {
            id: 'human-flag',
            name: ['Human flag', 'Bandera humana', 'Bandeira humana'],
            aka: ['Side lever', 'Bandera', 'Bandeira'],
            equipment: ['other'],
            commonness: 4,
            muscleGroup: 'core',
            mainMuscles: ['obliques', 'lats', 'sideDelts'],
            secondaryMuscles: ['abs', 'triceps'],
            defaults: { sets: 4, workS: 5, restS: 120 },
            side: 'one',
            steps: {
                setup: [
                    'Grip a fixed upright pole with your hands far apart, one above the other.',
                    'Agarra un poste vertical fijo con las manos muy separadas, una sobre la otra.',
                    'Segure um poste vertical fixo com as mãos bem afastadas, uma acima da outra.',
                ],
                enter: [
                    'Push with the bottom arm, pull with the top one and lift your body level.',
                    'Empuja con el brazo de abajo, tira con el de arriba y sube el cuerpo a la horizontal.',
                    'Empurre com o braço de baixo, puxe com o de cima e leve o corpo à horizontal.',
                ],
                hold: HOLD_THEN_SWITCH,
            },
        },
    ],
});
