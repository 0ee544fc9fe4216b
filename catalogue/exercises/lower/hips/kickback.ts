import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS } from '../doses';
import { MOVE_FROM_HIP } from '../phrases/hinges';
import { ANKLE_CUFF, ARCHING_FOR_HEIGHT, LEG_BACK_SLOWLY } from '../phrases/hips';
import { BAND_AT_ANKLES } from '../phrases/holds';

export const kickback = defineFamily({
    id: 'kickback',
    pattern: 'hipExtension',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings'],
    strains: [],
    level: 'beginner',
    position: 'standing',
    side: 'one',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        load: null,
        setup: [
            'Face a support, hold it and lean forward slightly.',
            'Ponte frente a un apoyo, sujétate e inclínate un poco hacia delante.',
            'Fique de frente para um apoio, segure-se e incline-se um pouco à frente.',
        ],
        kick: [
            'Sweep one leg back as far as your hip allows.',
            'Lleva una pierna hacia atrás hasta donde permita la cadera.',
            'Leve uma perna para trás até onde o quadril permitir.',
        ],
        lower: LEG_BACK_SLOWLY,
    },
    cue: MOVE_FROM_HIP,
    mistake: ARCHING_FOR_HEIGHT,
    variants: [
        {
            id: 'cable-glute-kickback',
            name: ['Cable glute kickback', 'Patada de glúteo en polea', 'Coice na polia'],
            aka: [
                'Cable kickback; One-legged cable kickback; Cable hip extension',
                'Patada trasera en polea; Extensión de cadera en polea',
                'Glúteo na polia; Glúteo no cabo; Extensão de quadril na polia',
            ],
            equipment: ['cable'],
            commonness: 2,
            steps: {
                load: ANKLE_CUFF,
                setup: [
                    'Face the machine, hold its frame and lean forward slightly.',
                    'Ponte frente a la máquina, sujétate a ella e inclínate un poco hacia delante.',
                    'Fique de frente para o aparelho, segure-se nele e incline-se um pouco à frente.',
                ],
                kick: [
                    'Sweep that leg back as far as your hip allows.',
                    'Lleva esa pierna hacia atrás hasta donde permita la cadera.',
                    'Leve essa perna para trás até onde o quadril permitir.',
                ],
            },
        },
        {
            id: 'kneeling-cable-kickback',
            name: [
                'Kneeling cable kickback',
                'Patada de glúteo en polea sobre banco',
                'Coice na polia com apoio no banco',
            ],
            aka: ['Cable donkey kick', 'Patada de burro en polea', 'Glúteo quatro apoios na polia'],
            equipment: ['cable', 'bench'],
            position: 'quadruped',
            steps: {
                load: ANKLE_CUFF,
                setup: [
                    'Put both hands and the other knee on a bench, facing the pulley.',
                    'Apoya las manos y la otra rodilla en un banco, de cara a la polea.',
                    'Apoie as mãos e o outro joelho em um banco, de frente para a polia.',
                ],
                kick: [
                    'Kick the cuffed leg back and up until it lines up with your trunk.',
                    'Extiende la pierna de la tobillera atrás y arriba hasta alinearla con el tronco.',
                    'Estenda a perna da tornozeleira para trás e para cima até alinhá-la com o tronco.',
                ],
            },
        },
        {
            id: 'machine-glute-kickback',
            name: ['Machine glute kickback', 'Patada de glúteo en máquina', 'Coice na máquina'],
            aka: [
                'Glute machine; Rear kick machine; Machine hip extension',
                'Máquina de glúteos',
                'Glúteo na máquina; Glúteo coice na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: {
                setup: [
                    'Lean on the chest pad, hold the handles and set one foot on the plate behind you.',
                    'Apoya el pecho en el cojín, sujeta las asas y coloca un pie en la plataforma de atrás.',
                    'Apoie o peito na almofada, segure as alças e coloque um pé na plataforma de trás.',
                ],
                kick: [
                    'Push the plate back with your heel until your hip is straight.',
                    'Empuja la plataforma con el talón hasta extender la cadera.',
                    'Empurre a plataforma com o calcanhar até estender o quadril.',
                ],
            },
        },
        {
            id: 'band-glute-kickback',
            name: [
                'Band glute kickback',
                'Patada de glúteo de pie con banda',
                'Coice em pé com elástico',
            ],
            aka: [
                'Band hip extension; Resistance band kickback',
                'Extensión de cadera con banda',
                'Extensão de quadril com miniband',
            ],
            equipment: ['band'],
            commonness: 2,
            defaults: HIGH_REPS,
            steps: { load: BAND_AT_ANKLES },
        },
        {
            id: 'standing-hip-extension',
            name: [
                'Standing hip extension',
                'Extensión de cadera de pie',
                'Extensão de quadril em pé',
            ],
            aka: [
                'Standing glute kickback; Standing leg lift; Body leg lift',
                'Patada trasera de pie',
                'Coice em pé',
            ],
            equipment: ['bodyweight'],
            defaults: HIGH_REPS,
        },
        {
            id: 'prone-hip-extension',
            name: [
                'Prone hip extension',
                'Extensión de cadera boca abajo',
                'Extensão de quadril de bruços',
            ],
            aka: [
                'Prone leg raise',
                'Elevación de pierna boca abajo',
                'Elevação de perna em decúbito ventral',
            ],
            equipment: ['bodyweight'],
            position: 'prone',
            steps: {
                setup: [
                    'Lie face down with your forehead on your hands.',
                    'Acuéstate boca abajo con la frente sobre las manos.',
                    'Deite-se de bruços com a testa sobre as mãos.',
                ],
                kick: [
                    'Lift one straight leg a little, keeping both hips on the floor.',
                    'Eleva un poco una pierna estirada sin despegar la cadera del suelo.',
                    'Eleve um pouco uma perna estendida sem tirar o quadril do chão.',
                ],
            },
        },
    ],
});
