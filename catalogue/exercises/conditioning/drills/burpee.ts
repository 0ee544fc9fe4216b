import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ROUNDING_BACK, STEADY_PACE } from '../advice';
import { HIGH_PLANK } from '../phrases';

const STAND_UP_TALL: Translated = [
    'Stand all the way up.',
    'Ponte de pie por completo.',
    'Fique totalmente em pé.',
];

const KICK_BACK_ON_DUMBBELLS: Translated = [
    'Grip two dumbbells on the floor and jump your feet back.',
    'Agarra dos mancuernas en el suelo y lleva los pies atrás de un salto.',
    'Segure dois halteres no chão e jogue os pés para trás com um salto.',
];

export const burpee = defineFamily({
    id: 'burpee',
    pattern: 'conditioning',
    muscleGroup: 'fullBody',
    mainMuscles: ['quads', 'chest'],
    secondaryMuscles: ['glutes', 'triceps', 'frontDelts', 'abs', 'calves'],
    strains: ['wrist', 'shoulder', 'knee', 'ankle'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 40, restS: 60 },
    position: 'standing',
    steps: {
        setup: null,
        drop: [
            'Squat, put your hands on the floor and jump your feet back.',
            'Agáchate, apoya las manos en el suelo y lleva los pies atrás de un salto.',
            'Agache, apoie as mãos no chão e jogue os pés para trás com um salto.',
        ],
        floor: [
            'Lower your chest to the floor and press back up.',
            'Baja el pecho al suelo y empuja para subir.',
            'Desça o peito até o chão e empurre para subir.',
        ],
        recover: [
            'Jump your feet in towards your hands.',
            'Acerca los pies a las manos de un salto.',
            'Salte trazendo os pés para perto das mãos.',
        ],
        finish: [
            'Stand and jump with your arms overhead.',
            'Levántate y salta con los brazos arriba.',
            'Levante-se e salte com os braços para cima.',
        ],
    },
    cue: STEADY_PACE,
    mistake: [
        'Letting the lower back collapse as the feet go back.',
        'Hundir la zona lumbar al llevar los pies atrás.',
        'Deixar a lombar afundar ao levar os pés para trás.',
    ],
    variants: [
        {
            id: 'burpee',
            name: ['Burpee', 'Burpee', 'Burpee'],
            aka: ['Burpees; Chest-to-floor burpee', 'Burpees; Burpi', 'Burpees; Burpee completo'],
            equipment: ['bodyweight'],
            commonness: 1,
        },
        {
            id: 'burpee-broad-jump',
            name: ['Burpee broad jump', 'Burpee con salto largo', 'Burpee com salto em distância'],
            aka: [
                'Hyrox burpee; BBJ; Burpee long jump',
                'Burpee con salto de longitud; Burpee con salto horizontal',
                'Burpee com salto horizontal; Burpee com salto em comprimento',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            measure: 'distance',
            defaults: { sets: 4, distanceM: 20, workS: 70, restS: 60 },
            steps: {
                finish: [
                    'Swing your arms, jump forward off both feet and start the next rep where you land.',
                    'Impúlsate con los brazos, salta hacia delante con ambos pies y repite donde caigas.',
                    'Balance os braços, salte para a frente com os dois pés e repita onde aterrissar.',
                ],
            },
        },
        {
            id: 'squat-thrust',
            name: ['Squat thrust', 'Burpee sin flexión ni salto', 'Burpee sem flexão e sem salto'],
            aka: ['Up-down; Sprawl', 'Sprawl', 'Sprawl; Meio sugado'],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'abs'],
            secondaryMuscles: ['glutes', 'frontDelts', 'hipFlexors'],
            level: 'beginner',
            defaults: { sets: 3, reps: 12, workS: 35, restS: 45 },
            steps: { floor: null, finish: STAND_UP_TALL },
        },
        {
            id: 'step-back-burpee',
            name: ['Step-back burpee', 'Burpee paso a paso', 'Burpee adaptado'],
            aka: ['Low-impact burpee; Modified burpee', 'Burpee sin impacto', 'Burpee sem impacto'],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'abs'],
            secondaryMuscles: ['glutes', 'frontDelts'],
            strains: ['wrist', 'shoulder', 'knee'],
            level: 'beginner',
            defaults: { sets: 3, reps: 8, workS: 45, restS: 45 },
            steps: {
                drop: [
                    'Squat, put your hands on the floor and step back one foot at a time.',
                    'Agáchate, apoya las manos y lleva atrás un pie y luego el otro.',
                    'Agache, apoie as mãos e leve um pé de cada vez para trás.',
                ],
                floor: null,
                recover: [
                    'Step your feet back in towards your hands.',
                    'Acerca los pies a las manos, uno y después el otro.',
                    'Traga os pés para perto das mãos, um de cada vez.',
                ],
                finish: STAND_UP_TALL,
            },
        },
        {
            id: 'half-burpee',
            name: ['Half burpee', 'Medio burpee', 'Meio burpee'],
            aka: [
                'Plank jump-in; Plank thruster',
                'Saltos de rana en plancha',
                'Prancha com salto grupado',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['abs', 'quads'],
            secondaryMuscles: ['frontDelts', 'hipFlexors'],
            level: 'beginner',
            measure: 'time',
            defaults: { sets: 3, workS: 30, restS: 30 },
            position: 'plank',
            steps: {
                setup: HIGH_PLANK,
                drop: null,
                floor: null,
                finish: [
                    'Stay low and jump them straight back to the plank.',
                    'Sin levantarte, vuelve a la plancha de otro salto.',
                    'Sem se levantar, volte à prancha com outro salto.',
                ],
            },
        },
        {
            id: 'burpee-tuck-jump',
            name: ['Burpee tuck jump', 'Burpee con rodillas al pecho', 'Burpee com salto grupado'],
            equipment: ['bodyweight'],
            level: 'advanced',
            defaults: { sets: 3, reps: 8, workS: 35, restS: 75 },
            steps: {
                finish: [
                    'Jump high and pull both knees to your chest.',
                    'Salta alto y lleva las dos rodillas al pecho.',
                    'Salte alto e traga os dois joelhos ao peito.',
                ],
            },
        },
        {
            id: 'burpee-box-jump',
            name: ['Burpee box jump', 'Burpee con salto al cajón', 'Burpee com salto na caixa'],
            aka: ['BBJO; Burpee box jump-over', '', ''],
            equipment: ['box'],
            defaults: { sets: 3, reps: 8, workS: 45, restS: 75 },
            steps: {
                setup: [
                    'Stand a long step away from a box, facing it.',
                    'Colócate frente a un cajón, a un paso largo.',
                    'Fique de frente para uma caixa, a um passo largo.',
                ],
                finish: [
                    'Jump onto the box with both feet, stand tall and step down.',
                    'Salta al cajón con los dos pies, estírate y baja con un paso.',
                    'Salte na caixa com os dois pés, estenda o corpo e desça com um passo.',
                ],
            },
        },
        {
            id: 'burpee-over-the-bar',
            name: ['Burpee over the bar', 'Burpee sobre la barra', 'Burpee sobre a barra'],
            aka: ['Lateral burpee over bar; Bar-facing burpee', 'Burpee lateral', 'Burpee lateral'],
            equipment: ['barbell'],
            steps: {
                setup: [
                    'Stand alongside a loaded barbell on the floor.',
                    'Colócate al lado de una barra cargada en el suelo.',
                    'Fique ao lado de uma barra com anilhas no chão.',
                ],
                finish: [
                    'Jump sideways over the bar and repeat on the other side.',
                    'Salta de lado sobre la barra y repite al otro lado.',
                    'Salte de lado por cima da barra e repita do outro lado.',
                ],
            },
        },
        {
            id: 'burpee-pull-up',
            name: ['Burpee pull-up', 'Burpee con dominada', 'Burpee com barra fixa'],
            equipment: ['pullUpBar'],
            mainMuscles: ['quads', 'chest', 'lats'],
            level: 'advanced',
            defaults: { sets: 3, reps: 8, workS: 50, restS: 90 },
            steps: {
                setup: [
                    'Stand under a bar that is just out of reach.',
                    'Colócate bajo una barra que quede justo fuera de tu alcance.',
                    'Fique sob uma barra que esteja logo acima do seu alcance.',
                ],
                finish: [
                    'Jump to the bar, pull your chin over it and drop down softly.',
                    'Salta a la barra, pasa la barbilla por encima y baja con suavidad.',
                    'Salte até a barra, passe o queixo por cima dela e desça com suavidade.',
                ],
            },
        },
        {
            id: 'devil-press',
            name: ['Devil press', 'Devil press', 'Devil press'],
            aka: [
                "Devil's press; Dumbbell burpee snatch",
                'Press del diablo',
                'Burpee com arranco de halteres',
            ],
            equipment: ['dumbbell'],
            mainMuscles: ['glutes', 'frontDelts', 'chest'],
            secondaryMuscles: ['hamstrings', 'quads', 'triceps', 'abs'],
            strains: ['shoulder', 'lowerBack', 'knee', 'wrist'],
            level: 'advanced',
            defaults: { sets: 3, reps: 8, workS: 50, restS: 90 },
            steps: {
                drop: KICK_BACK_ON_DUMBBELLS,
                finish: [
                    'Swing the dumbbells between your legs and drive them overhead in one movement.',
                    'Balancea las mancuernas entre las piernas y súbelas sobre la cabeza en un solo gesto.',
                    'Balance os halteres entre as pernas e leve-os acima da cabeça em um só movimento.',
                ],
            },
            mistake: ROUNDING_BACK,
        },
        {
            id: 'man-maker',
            name: ['Man maker', 'Man maker', 'Man maker'],
            aka: ['Manmaker', 'Burpee con remo y thruster', 'Burpee com remada e thruster'],
            equipment: ['dumbbell'],
            mainMuscles: ['quads', 'frontDelts', 'lats'],
            secondaryMuscles: ['chest', 'glutes', 'triceps', 'abs'],
            strains: ['shoulder', 'lowerBack', 'knee', 'wrist'],
            level: 'advanced',
            defaults: { sets: 3, reps: 5, workS: 55, restS: 90 },
            steps: {
                drop: KICK_BACK_ON_DUMBBELLS,
                floor: [
                    'Do a push-up, then row one dumbbell and the other.',
                    'Haz una flexión y luego un remo con cada mancuerna.',
                    'Faça uma flexão e depois uma remada com cada halter.',
                ],
                finish: [
                    'Clean the dumbbells into a squat, then stand and press them overhead.',
                    'Carga las mancuernas a los hombros en sentadilla, levántate y empújalas sobre la cabeza.',
                    'Leve os halteres aos ombros agachando, levante-se e empurre-os acima da cabeça.',
                ],
            },
        },
    ],
});
