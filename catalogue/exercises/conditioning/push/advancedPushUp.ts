import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { GLUTES_AND_RIBS, HIPS_SAG } from '../advice';
import { HIGH_PLANK } from '../phrases';
import { CHEST_TO_FLOOR, INVERTED_V, PRESS_TO_STRAIGHT } from './phrases';

const LAND_ON_SOFT_ARMS: Translated = [
    'Land with soft elbows and sink into the next rep.',
    'Amortigua con los codos al caer y enlaza la siguiente repetición.',
    'Amorteça a queda com os cotovelos e emende a próxima repetição.',
];

const WIDE_PLANK: Translated = [
    'Start in a high plank with your hands very wide and your fingers turned out.',
    'Colócate en plancha alta con las manos muy separadas y los dedos hacia fuera.',
    'Fique em prancha alta com as mãos bem afastadas e os dedos para fora.',
];

export const advancedPushUp = defineFamily({
    id: 'advanced-push-up',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts', 'abs'],
    strains: ['wrist', 'shoulder', 'elbow'],
    level: 'advanced',
    measure: 'reps',
    defaults: { sets: 3, reps: 6, workS: 25, restS: 90 },
    position: 'plank',
    steps: { setup: HIGH_PLANK, lower: CHEST_TO_FLOOR, press: PRESS_TO_STRAIGHT, finish: null },
    cue: GLUTES_AND_RIBS,
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'plyometric-push-up',
            name: ['Plyometric push-up', 'Flexiones explosivas', 'Flexão explosiva'],
            aka: [
                'Plyo push-up; Explosive push-up',
                'Flexiones pliométricas',
                'Flexão pliométrica',
            ],
            equipment: ['bodyweight'],
            level: 'intermediate',
            steps: {
                press: [
                    'Push so hard that your hands leave the floor.',
                    'Empuja con tanta fuerza que las manos se despeguen del suelo.',
                    'Empurre com tanta força que as mãos saiam do chão.',
                ],
                finish: LAND_ON_SOFT_ARMS,
            },
        },
        {
            id: 'clap-push-up',
            name: ['Clap push-up', 'Flexiones con palmada', 'Flexão com palma'],
            aka: ['Clapping push-up', 'Lagartijas con aplauso', 'Flexão batendo palmas'],
            equipment: ['bodyweight'],
            steps: {
                press: [
                    'Explode off the floor and clap once under your chest.',
                    'Despega con fuerza y da una palmada bajo el pecho.',
                    'Saia do chão com explosão e bata uma palma abaixo do peito.',
                ],
                finish: LAND_ON_SOFT_ARMS,
            },
        },
        {
            id: 'archer-push-up',
            name: ['Archer push-up', 'Flexiones de arquero', 'Flexão arqueiro'],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 8, workS: 35, restS: 90 },
            grip: 'wide',
            side: 'alternating',
            steps: {
                setup: WIDE_PLANK,
                lower: [
                    'Lower towards one hand while the other arm stays straight.',
                    'Baja hacia una mano mientras el otro brazo queda estirado.',
                    'Desça em direção a uma das mãos enquanto o outro braço fica estendido.',
                ],
                press: [
                    'Press back to the middle and go to the other side.',
                    'Sube al centro y repite hacia el otro lado.',
                    'Suba para o centro e repita para o outro lado.',
                ],
            },
        },
        {
            id: 'side-to-side-push-up',
            name: [
                'Side-to-side push-up',
                'Flexiones de lado a lado',
                'Flexão de um lado ao outro',
            ],
            aka: [
                'Typewriter push-up; Isometric wipers',
                'Flexiones máquina de escribir',
                'Flexão máquina de escrever',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            grip: 'wide',
            side: 'alternating',
            steps: {
                setup: WIDE_PLANK,
                lower: [
                    'Lower your chest towards one hand.',
                    'Baja el pecho hacia una mano.',
                    'Desça o peito em direção a uma das mãos.',
                ],
                press: [
                    'Staying low, glide across to the other hand, then press up.',
                    'Sin subir, deslízate hasta la otra mano y luego empuja.',
                    'Sem subir, deslize até a outra mão e só então empurre.',
                ],
            },
        },
        {
            id: 'one-arm-push-up',
            name: ['One-arm push-up', 'Flexiones a una mano', 'Flexão com um braço'],
            aka: ['Single-arm push-up', 'Lagartijas a un brazo', 'Flexão unilateral'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['frontDelts', 'abs', 'obliques'],
            defaults: { sets: 3, reps: 4, workS: 20, restS: 120 },
            side: 'one',
            steps: {
                lower: [
                    'Bend the supporting elbow until your chest almost touches the floor.',
                    'Flexiona el codo de apoyo hasta que el pecho casi toque el suelo.',
                    'Flexione o cotovelo de apoio até o peito quase tocar o chão.',
                ],
                press: [
                    'Press back up until that arm is straight.',
                    'Empuja hasta volver a estirar ese brazo.',
                    'Empurre até estender esse braço de novo.',
                ],
                setup: [
                    'Start in a high plank with your feet wide and one hand behind your back.',
                    'Colócate en plancha alta con los pies bien separados y una mano en la espalda.',
                    'Fique em prancha alta com os pés bem afastados e uma mão nas costas.',
                ],
            },
            mistake: [
                'Twisting the torso open to get back up.',
                'Girar el torso para poder subir.',
                'Girar o tronco para conseguir subir.',
            ],
        },
        {
            id: 'spiderman-push-up',
            name: ['Spiderman push-up', 'Flexiones Spiderman', 'Flexão Homem-Aranha'],
            aka: [
                'Spider push-up',
                'Flexiones con rodilla al codo',
                'Flexão com joelho no cotovelo',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['frontDelts', 'obliques', 'hipFlexors'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
            side: 'alternating',
            steps: {
                lower: [
                    'As you lower, bring one knee out to the elbow on the same side.',
                    'Al bajar, lleva una rodilla por fuera hacia el codo del mismo lado.',
                    'Ao descer, leve um joelho por fora até o cotovelo do mesmo lado.',
                ],
                press: [
                    'Press up as the foot goes back, then change legs.',
                    'Sube mientras llevas el pie atrás y cambia de pierna.',
                    'Suba enquanto o pé volta para trás e troque de perna.',
                ],
            },
        },
        {
            id: 'push-up-with-rotation',
            name: ['Push-up with rotation', 'Flexiones con rotación', 'Flexão com rotação'],
            aka: ['T push-up; Push-up to side plank', 'Flexiones en T', 'Flexão em T'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['frontDelts', 'obliques', 'abs'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 45, restS: 60 },
            side: 'alternating',
            steps: {
                press: [
                    'Press up and turn into a side plank, reaching one arm to the ceiling.',
                    'Sube y gira a plancha lateral, con un brazo hacia el techo.',
                    'Suba e gire para a prancha lateral, com um braço apontando para o teto.',
                ],
                finish: [
                    'Put the hand down and turn the other way on the next rep.',
                    'Apoya la mano y gira al otro lado en la siguiente repetición.',
                    'Apoie a mão e gire para o outro lado na repetição seguinte.',
                ],
            },
        },
        {
            id: 'hindu-push-up',
            name: ['Hindu push-up', 'Flexiones hindúes', 'Flexão hindu'],
            aka: ['Dand; Dive bomber push-up', 'Flexiones en picado', 'Flexão mergulho'],
            equipment: ['bodyweight'],
            mainMuscles: ['chest', 'frontDelts', 'triceps'],
            secondaryMuscles: ['abs'],
            strains: ['wrist', 'shoulder', 'lowerBack'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 40, restS: 60 },
            steps: {
                setup: INVERTED_V,
                lower: [
                    'Bend your elbows and sweep your chest forward, close to the floor.',
                    'Flexiona los codos y pasa el pecho hacia delante, a ras del suelo.',
                    'Flexione os cotovelos e passe o peito para a frente, rente ao chão.',
                ],
                press: [
                    'Straighten your arms with your chest up, then push your hips back to the start.',
                    'Estira los brazos con el pecho alto y lleva la cadera de nuevo arriba.',
                    'Estenda os braços com o peito aberto e leve o quadril de volta para cima.',
                ],
            },
            cue: [
                'Draw one smooth arc with your chest.',
                'Dibuja un arco continuo con el pecho.',
                'Desenhe um arco contínuo com o peito.',
            ],
            mistake: [
                'Letting the lower back collapse at the end of the arc.',
                'Cargar la zona lumbar al final del arco.',
                'Sobrecarregar a lombar no fim do arco.',
            ],
        },
        {
            id: 'pseudo-planche-push-up',
            name: ['Pseudo planche push-up', 'Flexiones pseudo planche', 'Flexão pseudo planche'],
            aka: ['Lean-forward push-up', 'Flexiones de pseudoplancha', 'Flexão pseudoprancha'],
            equipment: ['bodyweight'],
            mainMuscles: ['frontDelts', 'chest'],
            secondaryMuscles: ['triceps', 'abs', 'biceps'],
            steps: {
                setup: [
                    'In a high plank, turn your fingers out and lean until your hands are under your lower ribs.',
                    'En plancha alta, gira los dedos hacia fuera y adelántate hasta tener las manos bajo las costillas.',
                    'Na prancha alta, vire os dedos para fora e avance até as mãos ficarem sob as costelas.',
                ],
            },
            mistake: [
                'Sliding back and losing the lean on the way up.',
                'Irse hacia atrás y perder la inclinación al subir.',
                'Recuar e perder a inclinação na subida.',
            ],
        },
    ],
});
