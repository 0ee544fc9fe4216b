import { defineFamily } from '../../family';
import { bandInFront } from '../phrases/bands';
import { sitAtLowRow } from '../phrases/cables';
import { dumbbellsHanging, dumbbellsOverChest } from '../phrases/grips';
import { lieChestOnIncline, lieFlat, lieIncline } from '../phrases/positions';

const punch = {
    move: [
        'With your elbows locked, push the weight higher by lifting your shoulders off the pad.',
        'Con los codos bloqueados, sube más el peso despegando los hombros del banco.',
        'Com os cotovelos travados, suba mais o peso tirando os ombros do banco.',
    ],
    back: [
        'Let your shoulder blades settle back slowly.',
        'Deja que los omóplatos vuelvan a apoyarse despacio.',
        'Deixe as escápulas voltarem devagar ao apoio.',
    ],
} as const;

export const scapularShrug = defineFamily({
    id: 'scapular-shrug',
    pattern: 'shrug',
    muscleGroup: 'back',
    mainMuscles: ['upperBack', 'traps'],
    secondaryMuscles: ['rearDelts'],
    strains: [],
    level: 'beginner',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
    position: 'chestSupported',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Only the shoulder blades move.',
        'Solo se mueven los omóplatos.',
        'Só as escápulas se movem.',
    ],
    mistake: [
        'Bending the elbows to make the movement bigger.',
        'Flexionar los codos para ampliar el movimiento.',
        'Dobrar os cotovelos para aumentar o movimento.',
    ],
    steps: {
        setup: lieChestOnIncline,
        hold: dumbbellsHanging,
        move: [
            'With your arms straight, squeeze your shoulder blades together.',
            'Con los brazos extendidos, junta los omóplatos.',
            'Com os braços estendidos, aproxime as escápulas.',
        ],
        back: [
            'Hold for a second, then let them spread apart fully.',
            'Aguanta un segundo y deja que se separen por completo.',
            'Segure por um segundo e deixe-as se afastar por completo.',
        ],
    },
    variants: [
        {
            id: 'kelso-shrug',
            name: ['Kelso shrug', 'Encogimientos Kelso', 'Encolhimento Kelso'],
            aka: [
                'Chest-supported dumbbell shrug; Middle back shrug; Incline shrug',
                'Encogimientos en banco inclinado',
                'Encolhimento no banco inclinado',
            ],
            equipment: ['dumbbell', 'bench'],
        },
        {
            id: 'seated-cable-scapular-retraction',
            name: [
                'Seated cable scapular retraction',
                'Retracción escapular en polea',
                'Retração escapular na polia',
            ],
            aka: [
                'Seated cable mid-trap shrug; Scapular row',
                'Remo escapular',
                'Remada escapular',
            ],
            equipment: ['cable'],
            position: 'seated',
            grip: 'overhand',
            steps: {
                setup: sitAtLowRow,
                hold: [
                    'Take the bar at shoulder width and sit tall.',
                    'Toma la barra al ancho de los hombros y endereza el torso.',
                    'Segure a barra na largura dos ombros e endireite o tronco.',
                ],
            },
        },
        {
            id: 'band-scapular-retraction',
            name: [
                'Band scapular retraction',
                'Retracción escapular con banda',
                'Retração escapular com elástico',
            ],
            equipment: ['band'],
            position: 'standing',
            steps: { setup: bandInFront, hold: null },
        },
        {
            id: 'scapular-pulldown',
            name: ['Scapular pulldown', 'Jalón escapular', 'Puxada escapular'],
            aka: [
                'Cable scapular depression; Lat pulldown shrug',
                'Depresión escapular en polea',
                'Depressão escapular na polia',
            ],
            equipment: ['cable'],
            position: 'seated',
            grip: 'overhand',
            mainMuscles: ['traps', 'lats'],
            secondaryMuscles: ['upperBack'],
            strains: ['shoulder'],
            steps: {
                setup: [
                    'Sit at the pulldown and hold the bar overhead, wider than your shoulders.',
                    'Siéntate frente a la polea alta y sujeta la barra sobre la cabeza con agarre ancho.',
                    'Sente-se na puxada alta e segure a barra acima da cabeça com pegada aberta.',
                ],
                hold: null,
                move: [
                    'With your arms straight, draw your shoulders down away from your ears.',
                    'Con los brazos extendidos, baja los hombros alejándolos de las orejas.',
                    'Com os braços estendidos, abaixe os ombros, afastando-os das orelhas.',
                ],
                back: [
                    'Hold for a second, then let them rise fully.',
                    'Aguanta un segundo y deja que suban por completo.',
                    'Segure por um segundo e deixe-os subir por completo.',
                ],
            },
        },
        {
            id: 'dumbbell-serratus-punch',
            name: [
                'Dumbbell serratus punch',
                'Protracción escapular con mancuernas',
                'Protração escapular com halteres',
            ],
            aka: ['Scapular protraction; Serratus press', 'Empuje de serrato', 'Soco do serrátil'],
            equipment: ['dumbbell', 'bench'],
            position: 'flatBench',
            muscleGroup: 'shoulders',
            mainMuscles: ['frontDelts', 'chest'],
            secondaryMuscles: ['triceps'],
            strains: ['shoulder'],
            steps: { ...punch, setup: lieFlat, hold: dumbbellsOverChest },
        },
        {
            id: 'incline-dumbbell-shoulder-raise',
            name: [
                'Incline dumbbell shoulder raise',
                'Protracción escapular inclinada con mancuernas',
                'Protração escapular inclinada com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            position: 'inclineBench',
            muscleGroup: 'shoulders',
            mainMuscles: ['frontDelts', 'chest'],
            secondaryMuscles: ['triceps'],
            strains: ['shoulder'],
            steps: { ...punch, setup: lieIncline, hold: dumbbellsOverChest },
        },
        {
            id: 'incline-barbell-shoulder-raise',
            name: [
                'Incline barbell shoulder raise',
                'Protracción escapular inclinada con barra',
                'Protração escapular inclinada com barra',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 4,
            level: 'intermediate',
            grip: 'overhand',
            position: 'inclineBench',
            muscleGroup: 'shoulders',
            mainMuscles: ['frontDelts', 'chest'],
            secondaryMuscles: ['triceps'],
            strains: ['shoulder'],
            steps: {
                ...punch,
                setup: lieIncline,
                hold: [
                    'Unrack the bar and hold it above your shoulders on straight arms.',
                    'Saca la barra del soporte y sostenla sobre los hombros con los brazos extendidos.',
                    'Tire a barra do suporte e segure-a acima dos ombros com os braços estendidos.',
                ],
            },
        },
    ],
});
