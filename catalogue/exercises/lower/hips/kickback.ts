import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS } from '../doses';
import { MOVE_FROM_HIP } from '../phrases/hinges';
import { ALL_FOURS, ANKLE_CUFF, ANKLE_WEIGHTS, ARCHING_FOR_HEIGHT } from '../phrases/hips';
import { BAND_ABOVE_KNEES, BAND_AT_ANKLES } from '../phrases/holds';

const SOLE_TO_CEILING: Translated = [
    'Keep one knee bent and press that sole towards the ceiling.',
    'Con una rodilla flexionada, empuja la planta de ese pie hacia el techo.',
    'Com um joelho flexionado, empurre a sola desse pé em direção ao teto.',
];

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
        lower: [
            'Squeeze the glute, then bring the leg back slowly.',
            'Aprieta el glúteo y regresa la pierna despacio.',
            'Contraia o glúteo e volte a perna devagar.',
        ],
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
            id: 'donkey-kick',
            name: ['Donkey kick', 'Patada de glúteo en cuadrupedia', 'Coice em quatro apoios'],
            aka: [
                'Glute kickback; Quadruped hip extension',
                'Patada de burro; Patada de glúteo',
                'Glúteo quatro apoios; Coice',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            strains: ['wrist'],
            position: 'quadruped',
            defaults: HIGH_REPS,
            steps: { setup: ALL_FOURS, kick: SOLE_TO_CEILING },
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
            strains: ['wrist'],
            position: 'quadruped',
            defaults: HIGH_REPS,
            steps: {
                setup: ALL_FOURS,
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
            strains: ['wrist'],
            position: 'quadruped',
            defaults: HIGH_REPS,
            steps: { load: BAND_ABOVE_KNEES, setup: ALL_FOURS, kick: SOLE_TO_CEILING },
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
            strains: ['wrist'],
            position: 'quadruped',
            defaults: HIGH_REPS,
            steps: { load: ANKLE_WEIGHTS, setup: ALL_FOURS, kick: SOLE_TO_CEILING },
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
            strains: ['wrist'],
            position: 'quadruped',
            steps: {
                setup: ALL_FOURS,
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
            position: 'quadruped',
            steps: {
                load: [
                    'Leave the Smith bar unhooked on its safety stops, at about knee height.',
                    'Deja la barra de la Smith liberada sobre los topes, más o menos a la altura de la rodilla.',
                    'Deixe a barra do Smith destravada sobre os batentes, mais ou menos na altura do joelho.',
                ],
                setup: ALL_FOURS,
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
            strains: ['wrist'],
            position: 'quadruped',
            steps: {
                setup: ALL_FOURS,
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
