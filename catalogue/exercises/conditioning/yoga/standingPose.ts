import { defineFamily } from '../../family';
import { ARCHING_BACK, FORCING_RANGE, MOVE_WITH_BREATH } from '../advice';
import { HOLD_THEN_SWITCH, ON_ONE_LEG, STAND_FEET_TOGETHER, STAY_IN_POSE } from '../phrases';

export const standingPose = defineFamily({
    id: 'standing-pose',
    pattern: 'stretch',
    muscleGroup: 'hips',
    mainMuscles: ['quads', 'hipFlexors'],
    secondaryMuscles: ['glutes', 'frontDelts'],
    strains: ['knee'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 15 },
    position: 'standing',
    side: 'one',
    steps: {
        setup: [
            'Take a very wide stance and turn one foot out.',
            'Separa mucho los pies y gira uno hacia fuera.',
            'Afaste bem os pés e vire um deles para fora.',
        ],
        enter: null,
        hold: HOLD_THEN_SWITCH,
    },
    cue: [
        'Root down through the floor and lengthen your spine.',
        'Pisa firme y alarga la columna.',
        'Firme-se no chão e alongue a coluna.',
    ],
    mistake: [
        'Letting the front knee fall inward.',
        'Dejar que la rodilla adelantada se meta hacia dentro.',
        'Deixar o joelho da frente cair para dentro.',
    ],
    variants: [
        {
            id: 'warrior-i',
            name: ['Warrior I', 'Guerrero I', 'Guerreiro I'],
            aka: ['Warrior 1; Virabhadrasana I', 'Guerrero 1', 'Guerreiro 1'],
            equipment: ['bodyweight'],
            steps: {
                setup: [
                    'Take a long step back and plant that heel with the foot turned slightly out.',
                    'Da un paso largo atrás y apoya ese talón con el pie algo abierto.',
                    'Dê um passo largo para trás e apoie esse calcanhar com o pé um pouco aberto.',
                ],
                enter: [
                    'Bend your front knee, face forward and raise your arms.',
                    'Flexiona la rodilla adelantada, mira al frente y sube los brazos.',
                    'Flexione o joelho da frente, olhe adiante e eleve os braços.',
                ],
            },
        },
        {
            id: 'warrior-ii',
            name: ['Warrior II', 'Guerrero II', 'Guerreiro II'],
            aka: ['Warrior 2; Virabhadrasana II', 'Guerrero 2', 'Guerreiro 2'],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'adductors'],
            secondaryMuscles: ['glutes', 'sideDelts'],
            steps: {
                enter: [
                    'Bend that knee over its ankle, open your arms and look past your front hand.',
                    'Flexiona esa rodilla sobre el tobillo, abre los brazos y mira hacia la mano adelantada.',
                    'Flexione esse joelho sobre o tornozelo, abra os braços e olhe para a mão da frente.',
                ],
            },
        },
        {
            id: 'warrior-iii',
            name: ['Warrior III', 'Guerrero III', 'Guerreiro III'],
            aka: [
                'Warrior 3; Virabhadrasana III; Arabesque',
                'Guerrero 3; Balanza',
                'Guerreiro 3; Avião',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['glutes', 'hamstrings'],
            secondaryMuscles: ['lowerBack', 'abs'],
            strains: ['ankle'],
            level: 'intermediate',
            defaults: { sets: 2, workS: 20, restS: 15 },
            steps: {
                setup: [
                    'Stand on one leg with your arms overhead.',
                    'Apóyate en una pierna con los brazos arriba.',
                    'Fique em uma perna só com os braços para cima.',
                ],
                enter: [
                    'Tip forward until your arms, torso and back leg are level.',
                    'Inclínate hasta dejar horizontales los brazos, el torso y la pierna de atrás.',
                    'Incline-se até os braços, o tronco e a perna de trás ficarem na horizontal.',
                ],
            },
            mistake: [
                'Rolling the lifted hip open.',
                'Abrir la cadera de la pierna elevada.',
                'Abrir o quadril do lado da perna elevada.',
            ],
        },
        {
            id: 'triangle-pose',
            name: ['Triangle pose', 'Postura del triángulo', 'Postura do triângulo'],
            aka: ['Trikonasana', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['hamstrings', 'obliques'],
            secondaryMuscles: ['adductors'],
            strains: ['lowerBack'],
            steps: {
                enter: [
                    'With straight legs, tip over that leg, one hand to the shin and the other to the ceiling.',
                    'Con las piernas rectas, inclínate sobre esa pierna: una mano a la espinilla y la otra al techo.',
                    'Com as pernas retas, incline-se sobre essa perna: uma mão na canela e a outra para o teto.',
                ],
            },
            mistake: [
                'Turning the chest to the floor to reach lower.',
                'Girar el pecho hacia el suelo para llegar más abajo.',
                'Virar o peito para o chão para descer mais.',
            ],
        },
        {
            id: 'extended-side-angle',
            name: ['Extended side angle', 'Ángulo lateral extendido', 'Ângulo lateral estendido'],
            aka: ['Utthita parsvakonasana', '', ''],
            equipment: ['bodyweight'],
            commonness: 4,
            mainMuscles: ['obliques', 'adductors'],
            secondaryMuscles: ['quads', 'lats'],
            steps: {
                enter: [
                    'Bend that knee, rest your forearm on the thigh and reach the other arm over your ear.',
                    'Flexiona esa rodilla, apoya el antebrazo en el muslo y estira el otro brazo sobre la oreja.',
                    'Flexione esse joelho, apoie o antebraço na coxa e estenda o outro braço sobre a orelha.',
                ],
            },
        },
        {
            id: 'tree-pose',
            name: ['Tree pose', 'Postura del árbol', 'Postura da árvore'],
            aka: ['Vrksasana', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['abductors', 'calves'],
            secondaryMuscles: ['adductors', 'abs'],
            strains: ['ankle'],
            steps: {
                setup: ON_ONE_LEG,
                enter: [
                    'Set the other sole on your inner calf or thigh and join your palms.',
                    'Apoya la planta del otro pie en la pantorrilla o el muslo y junta las palmas.',
                    'Apoie a sola do outro pé na panturrilha ou na coxa e una as palmas.',
                ],
            },
            mistake: [
                'Pressing the foot against the side of the knee.',
                'Apoyar el pie contra el lateral de la rodilla.',
                'Apoiar o pé na lateral do joelho.',
            ],
        },
        {
            id: 'chair-pose',
            name: ['Chair pose', 'Postura de la silla', 'Postura da cadeira'],
            aka: ['Utkatasana', '', ''],
            equipment: ['bodyweight'],
            muscleGroup: 'quads',
            mainMuscles: ['quads', 'glutes'],
            secondaryMuscles: ['frontDelts', 'lowerBack'],
            side: 'both',
            steps: {
                setup: STAND_FEET_TOGETHER,
                enter: [
                    'Sit your hips back and down as you raise your arms beside your ears.',
                    'Lleva la cadera atrás y abajo mientras subes los brazos junto a las orejas.',
                    'Leve o quadril para trás e para baixo enquanto eleva os braços junto às orelhas.',
                ],
                hold: STAY_IN_POSE,
            },
            mistake: ARCHING_BACK,
        },
        {
            id: 'deep-squat-hold',
            name: [
                'Deep squat hold',
                'Sentadilla profunda mantenida',
                'Agachamento profundo sustentado',
            ],
            aka: [
                'Garland pose; Malasana; Yogi squat',
                'Malasana; Postura de la guirnalda',
                'Malasana; Cócoras',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['adductors', 'glutes'],
            secondaryMuscles: ['calves', 'lowerBack'],
            strains: ['knee', 'ankle'],
            defaults: { sets: 2, workS: 40, restS: 20 },
            side: 'both',
            steps: {
                setup: [
                    'Stand with your feet a little wider than your hips, toes turned out.',
                    'Separa los pies algo más que la cadera, con las puntas hacia fuera.',
                    'Afaste os pés um pouco além do quadril, com as pontas para fora.',
                ],
                enter: [
                    'Squat all the way down, join your palms and ease your knees apart with your elbows.',
                    'Baja del todo, junta las palmas y abre las rodillas con los codos.',
                    'Agache até o fim, una as palmas e afaste os joelhos com os cotovelos.',
                ],
                hold: STAY_IN_POSE,
            },
            mistake: [
                'Lifting the heels and collapsing forward.',
                'Levantar los talones y desplomarse hacia delante.',
                'Levantar os calcanhares e desabar para a frente.',
            ],
        },
        {
            id: 'sun-salutation',
            name: ['Sun salutation', 'Saludo al sol', 'Saudação ao sol'],
            aka: [
                'Surya namaskar; Yoga; Yoga flow',
                'Surya namaskar; Yoga',
                'Surya namaskar; Ioga; Yoga',
            ],
            equipment: ['bodyweight'],
            pattern: 'mobility',
            muscleGroup: 'fullBody',
            mainMuscles: ['hamstrings', 'frontDelts'],
            secondaryMuscles: ['abs', 'chest', 'lowerBack'],
            strains: ['wrist', 'shoulder', 'lowerBack'],
            measure: 'reps',
            defaults: { sets: 1, reps: 5, workS: 180, restS: 30 },
            side: 'both',
            steps: {
                setup: [
                    'Breathe in as you raise your arms, and out as you fold forward.',
                    'Inhala al subir los brazos y exhala al inclinarte hacia el suelo.',
                    'Inspire ao elevar os braços e expire ao se inclinar até o chão.',
                ],
                enter: [
                    'Go back to a plank, lower halfway and flow through upward dog to downward dog.',
                    'Pasa a la plancha, baja a medias y enlaza el perro boca arriba con el perro boca abajo.',
                    'Vá para a prancha, desça até a metade e passe pelo cachorro olhando para cima e para baixo.',
                ],
                hold: [
                    'Bring your feet to your hands and rise with your arms overhead.',
                    'Acerca los pies a las manos y levántate con los brazos arriba.',
                    'Traga os pés até as mãos e levante-se com os braços para cima.',
                ],
            },
            cue: MOVE_WITH_BREATH,
            mistake: FORCING_RANGE,
        },
    ],
});
