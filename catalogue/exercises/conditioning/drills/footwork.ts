import { defineFamily } from '../../family';
import { HEAVY_LANDING, LIGHT_FEET } from '../advice';
import { STAND_HIP_WIDTH, SWING_ARMS } from '../phrases';
import { ATHLETIC_STANCE, COME_BACK } from './phrases';

export const footwork = defineFamily({
    id: 'footwork',
    pattern: 'conditioning',
    muscleGroup: 'cardio',
    mainMuscles: ['hipFlexors', 'calves'],
    secondaryMuscles: ['quads', 'abs'],
    strains: ['ankle', 'knee'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 30, restS: 30 },
    position: 'standing',
    side: 'alternating',
    steps: {
        setup: STAND_HIP_WIDTH,
        move: [
            'Run on the spot, driving each knee up to hip height.',
            'Corre en el lugar subiendo cada rodilla a la altura de la cadera.',
            'Corra no lugar subindo cada joelho até a altura do quadril.',
        ],
        finish: SWING_ARMS,
    },
    cue: LIGHT_FEET,
    mistake: HEAVY_LANDING,
    variants: [
        {
            id: 'high-knees',
            name: ['High knees', 'Rodillas altas', 'Corrida com joelhos altos'],
            aka: ['High knee run', 'Skipping alto; Rodillas arriba', 'Skipping alto; Joelho alto'],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'butt-kicks',
            name: ['Butt kicks', 'Talones a los glúteos', 'Calcanhar no glúteo'],
            aka: [
                'Heel flicks; Butt kickers',
                'Talones atrás',
                'Anfersen; Corrida com calcanhar no bumbum',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            mainMuscles: ['hamstrings', 'calves'],
            secondaryMuscles: ['quads'],
            steps: {
                move: [
                    'Run on the spot, flicking each heel up to your glutes.',
                    'Corre en el lugar llevando cada talón al glúteo.',
                    'Corra no lugar levando cada calcanhar ao glúteo.',
                ],
            },
        },
        {
            id: 'a-skip',
            name: ['A-skip', 'Skipping con salto', 'Skipping com saltito'],
            aka: ['High knee skip; Power skip', 'Skipping A', 'Dribling saltado; Hopserlauf'],
            equipment: ['bodyweight'],
            level: 'intermediate',
            steps: {
                move: [
                    'Drive one knee up as you hop on the other foot, then strike down and change legs.',
                    'Sube una rodilla mientras rebotas sobre el otro pie, pisa con energía y cambia de pierna.',
                    'Suba um joelho enquanto saltita no outro pé, pise firme e troque de perna.',
                ],
            },
        },
        {
            id: 'fast-feet',
            name: ['Fast feet', 'Pies rápidos', 'Pés rápidos'],
            aka: [
                'Quick feet; Football run',
                'Repiqueteo; Skipping bajo',
                'Skipping baixo; Sapateado rápido',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['calves', 'quads'],
            secondaryMuscles: ['glutes'],
            defaults: { sets: 4, workS: 20, restS: 30 },
            steps: {
                setup: ATHLETIC_STANCE,
                move: [
                    'Patter your feet as fast as you can, barely lifting them.',
                    'Alterna los pies lo más rápido que puedas, casi sin levantarlos.',
                    'Alterne os pés o mais rápido que puder, quase sem tirá-los do chão.',
                ],
                finish: [
                    'Stay low until the time is up.',
                    'Mantén la posición baja hasta el final.',
                    'Mantenha a posição baixa até o fim.',
                ],
            },
        },
        {
            id: 'lateral-shuffle',
            name: ['Lateral shuffle', 'Desplazamiento lateral', 'Deslocamento lateral'],
            aka: ['Side shuffle; Defensive slide', 'Pasos laterales rápidos', 'Corrida lateral'],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'abductors'],
            secondaryMuscles: ['glutes', 'calves', 'adductors'],
            steps: {
                setup: ATHLETIC_STANCE,
                move: [
                    'Take quick steps to one side without crossing your feet.',
                    'Da pasos rápidos hacia un lado sin cruzar los pies.',
                    'Dê passos rápidos para um lado sem cruzar os pés.',
                ],
                finish: COME_BACK,
            },
        },
        {
            id: 'carioca',
            name: ['Carioca', 'Carioca', 'Carioca'],
            aka: ['Grapevine; Karaoke drill', 'Paso cruzado lateral', 'Passo cruzado lateral'],
            equipment: ['bodyweight'],
            mainMuscles: ['abductors', 'adductors'],
            secondaryMuscles: ['obliques', 'calves'],
            level: 'intermediate',
            steps: {
                move: [
                    'Travel sideways, crossing your trailing foot first in front and then behind.',
                    'Avanza de lado cruzando un pie primero por delante y luego por detrás.',
                    'Avance de lado cruzando um pé primeiro pela frente e depois por trás.',
                ],
                finish: COME_BACK,
            },
        },
        {
            id: 'shuttle-run',
            name: ['Shuttle run', 'Carrera de ida y vuelta', 'Corrida de vai e vem'],
            aka: [
                'Suicides; Line drill; Beep test',
                'Suicidios; Course navette',
                'Shuttle run; Vaivém',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'glutes'],
            secondaryMuscles: ['hamstrings', 'calves'],
            level: 'intermediate',
            measure: 'distance',
            defaults: { sets: 5, distanceM: 50, workS: 20, restS: 45 },
            side: 'both',
            steps: {
                setup: [
                    'Mark two lines five to ten metres apart.',
                    'Marca dos líneas separadas entre cinco y diez metros.',
                    'Marque duas linhas com cinco a dez metros de distância.',
                ],
                move: [
                    'Sprint to one line and bend your knees to touch it.',
                    'Corre hasta una línea y flexiona las rodillas para tocarla.',
                    'Corra até uma linha e flexione os joelhos para tocá-la.',
                ],
                finish: [
                    'Turn, push off and sprint back to the other.',
                    'Gira, impúlsate y corre hasta la otra.',
                    'Vire, dê impulso e corra até a outra.',
                ],
            },
            cue: [
                'Shorten your steps and get low before each turn.',
                'Acorta los pasos y baja el cuerpo antes de cada giro.',
                'Encurte os passos e abaixe o corpo antes de cada virada.',
            ],
        },
        {
            id: 'box-toe-tap',
            name: ['Box toe tap', 'Toques de punta en cajón', 'Toque de pés na caixa'],
            aka: ['Soccer toe taps; Quick step taps', 'Toques en step', 'Toque no step'],
            equipment: ['box'],
            steps: {
                setup: [
                    'Face a low box and rest the toes of one foot on its edge.',
                    'Frente a un cajón bajo, apoya la punta de un pie en el borde.',
                    'De frente para uma caixa baixa, apoie a ponta de um pé na borda.',
                ],
                move: [
                    'Hop to swap feet quickly, tapping the box lightly.',
                    'Cambia de pie con saltos rápidos, tocando apenas el cajón.',
                    'Troque de pé com saltos rápidos, tocando de leve a caixa.',
                ],
            },
        },
        {
            id: 'agility-ladder-run',
            name: ['Agility ladder run', 'Escalera de agilidad', 'Escada de agilidade'],
            aka: [
                'Speed ladder; Ladder drill',
                'Escalera de coordinación',
                'Escada de coordenação',
            ],
            equipment: ['other'],
            mainMuscles: ['calves', 'quads'],
            secondaryMuscles: ['hipFlexors'],
            defaults: { sets: 5, workS: 15, restS: 30 },
            steps: {
                setup: [
                    'Lay the ladder flat and stand at one end.',
                    'Extiende la escalera en el suelo y colócate en un extremo.',
                    'Estenda a escada no chão e fique em uma das pontas.',
                ],
                move: [
                    'Run through it, putting one foot and then the other in every square.',
                    'Recórrela apoyando un pie y luego el otro en cada cuadro.',
                    'Percorra-a pisando com um pé e depois o outro em cada quadrado.',
                ],
            },
        },
        {
            id: 'wall-drill',
            name: ['Wall drill', 'Técnica de carrera en pared', 'Corrida apoiada na parede'],
            aka: [
                'Wall drive; Wall sprint; Linear acceleration wall drill',
                'Skipping contra la pared',
                'Skipping na parede',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            mainMuscles: ['hipFlexors', 'glutes'],
            secondaryMuscles: ['calves', 'abs'],
            defaults: { sets: 4, workS: 15, restS: 45 },
            steps: {
                setup: [
                    'Lean on a wall with straight arms and your body in one slanted line.',
                    'Apóyate en la pared con los brazos estirados y el cuerpo inclinado en línea.',
                    'Apoie-se na parede com os braços estendidos e o corpo inclinado em linha.',
                ],
                move: [
                    'Drive one knee up with the toes lifted.',
                    'Sube una rodilla con la punta del pie hacia arriba.',
                    'Suba um joelho com a ponta do pé para cima.',
                ],
                finish: [
                    'Punch that foot down and back as the other knee rises.',
                    'Pisa con fuerza hacia atrás mientras sube la otra rodilla.',
                    'Pise forte para trás enquanto o outro joelho sobe.',
                ],
            },
            mistake: [
                'Folding at the hips and losing the body line.',
                'Doblar la cadera y perder la línea del cuerpo.',
                'Dobrar o quadril e perder a linha do corpo.',
            ],
        },
    ],
});
