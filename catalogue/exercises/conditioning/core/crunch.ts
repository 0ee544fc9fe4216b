import { defineFamily } from '../../family';
import { LIE_KNEES_BENT } from './phrases';

export const crunch = defineFamily({
    id: 'crunch',
    pattern: 'trunkFlexion',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['obliques'],
    strains: ['neck'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 20, workS: 40, restS: 45 },
    position: 'supine',
    steps: {
        setup: LIE_KNEES_BENT,
        arms: [
            'Rest your fingertips behind your head, elbows wide.',
            'Apoya los dedos detrás de la cabeza, con los codos abiertos.',
            'Apoie os dedos atrás da cabeça, com os cotovelos abertos.',
        ],
        curl: [
            'Breathe out and curl up until your shoulder blades leave the floor.',
            'Exhala y enrolla el tronco hasta despegar las escápulas del suelo.',
            'Solte o ar e enrole o tronco até tirar as escápulas do chão.',
        ],
        lower: [
            'Uncurl slowly to the start.',
            'Vuelve despacio a la posición inicial.',
            'Volte devagar à posição inicial.',
        ],
    },
    cue: [
        'Bring your ribs towards your pelvis.',
        'Acerca las costillas a la pelvis.',
        'Aproxime as costelas da pelve.',
    ],
    mistake: [
        'Yanking the head forward instead of using the abs.',
        'Tirar del cuello en vez de usar el abdomen.',
        'Forçar o pescoço em vez de usar o abdômen.',
    ],
    variants: [
        {
            id: 'crunch',
            name: ['Crunch', 'Crunch abdominal', 'Abdominal supra'],
            aka: [
                'Abdominal crunch; Crunches; Ab crunch',
                'Abdominales; Abdominal corto; Encogimientos abdominales',
                'Abdominal; Abdominal tradicional; Abdominal curto; Abdominais',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
    ],
});
