import { defineFamily } from '../../family';
import { ALTERNATING, BALLISTIC, POWER } from '../doses';
import { ON_ONE_LEG } from '../phrases/hinges';
import {
    DIP_ARMS_BACK,
    JUMP_HIGH,
    KNEE_CAVES_ON_LANDING,
    LAND_ON_SAME_LEG,
    LAND_QUIETLY,
    LAND_SOFTLY,
    QUICK_DIP,
    STICK_LANDING,
    STIFF_LANDING,
} from '../phrases/jumps';
import { LOWER_BACK_KNEE } from '../phrases/lunges';
import { HIP_WIDTH, NARROW_STANCE } from '../phrases/stances';

export const verticalJump = defineFamily({
    id: 'vertical-jump',
    pattern: 'jump',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['calves', 'hamstrings'],
    strains: ['knee', 'ankle'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: POWER,
    steps: { stance: HIP_WIDTH, load: QUICK_DIP, jump: JUMP_HIGH, land: LAND_SOFTLY },
    cue: LAND_QUIETLY,
    mistake: STIFF_LANDING,
    variants: [
        {
            id: 'vertical-jump',
            name: ['Vertical jump', 'Salto vertical', 'Salto vertical'],
            aka: [
                'Countermovement jump; CMJ; Rocket jump',
                'Salto con contramovimiento',
                'Salto com contramovimento; Impulsão vertical',
            ],
            equipment: ['bodyweight'],
            level: 'beginner',
            steps: {
                load: DIP_ARMS_BACK,
                jump: [
                    'Throw your arms up and jump as high as you can.',
                    'Lanza los brazos arriba y salta lo más alto que puedas.',
                    'Lance os braços para cima e salte o mais alto que conseguir.',
                ],
            },
        },
        {
            id: 'tuck-jump',
            name: ['Tuck jump', 'Salto con rodillas al pecho', 'Salto grupado'],
            aka: [
                'Knee tuck jump; High knee jump',
                'Salto agrupado; Tuck jump',
                'Salto com joelhos no peito; Tuck jump',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            secondaryMuscles: ['calves', 'hipFlexors', 'abs'],
            defaults: BALLISTIC,
            steps: {
                jump: [
                    'Jump and pull both knees up towards your chest.',
                    'Salta y lleva ambas rodillas hacia el pecho.',
                    'Salte e traga os dois joelhos em direção ao peito.',
                ],
            },
        },
        {
            id: 'butt-kick-jump',
            name: [
                'Butt kick jump',
                'Salto con talones a los glúteos',
                'Salto com calcanhares nos glúteos',
            ],
            aka: [
                'Double-leg butt kick',
                'Salto con talones atrás',
                'Salto com calcanhares para trás',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            defaults: BALLISTIC,
            steps: {
                jump: [
                    'Jump and flick both heels up to your glutes.',
                    'Salta y lleva ambos talones a los glúteos.',
                    'Salte e leve os dois calcanhares aos glúteos.',
                ],
            },
        },
        {
            id: 'star-jump',
            name: ['Star jump', 'Salto de estrella', 'Salto estrela'],
            aka: ['X jump', 'Salto en X', 'Salto em X'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['calves', 'abductors', 'sideDelts'],
            defaults: BALLISTIC,
            steps: {
                stance: NARROW_STANCE,
                load: [
                    'Crouch with your hands beside your knees.',
                    'Agáchate con las manos junto a las rodillas.',
                    'Agache com as mãos ao lado dos joelhos.',
                ],
                jump: [
                    'Jump, spread your arms and legs wide in the air and close them again.',
                    'Salta, abre brazos y piernas en el aire y vuelve a cerrarlos.',
                    'Salte, abra braços e pernas no ar e feche-os de novo.',
                ],
            },
        },
        {
            id: 'jumping-lunge',
            name: ['Jumping lunge', 'Zancada con salto', 'Afundo com salto'],
            aka: [
                'Jump lunge; Split jump; Scissor jump; Plyo lunge',
                'Estocada con salto; Desplante con salto; Salto en tijera',
                'Afundo saltado; Salto tesoura',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            stance: 'split',
            side: 'alternating',
            defaults: ALTERNATING,
            steps: {
                stance: [
                    'Start with one foot a long step ahead of the other.',
                    'Empieza con un pie un paso largo por delante del otro.',
                    'Comece com um pé um passo largo à frente do outro.',
                ],
                load: LOWER_BACK_KNEE,
                jump: [
                    'Jump and switch legs in the air.',
                    'Salta y cambia de pierna en el aire.',
                    'Salte e troque as pernas no ar.',
                ],
            },
        },
        {
            id: 'bulgarian-split-squat-jump',
            name: [
                'Bulgarian split squat jump',
                'Sentadilla búlgara con salto',
                'Agachamento búlgaro com salto',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 4,
            level: 'advanced',
            stance: 'split',
            side: 'one',
            steps: {
                stance: [
                    'Rest the top of one foot on a bench behind you.',
                    'Apoya el empeine de un pie en un banco detrás de ti.',
                    'Apoie o peito de um pé em um banco atrás de você.',
                ],
                load: [
                    'Bend the front knee until the thigh is almost level.',
                    'Flexiona la rodilla delantera hasta dejar el muslo casi horizontal.',
                    'Flexione o joelho da frente até a coxa ficar quase na horizontal.',
                ],
                jump: [
                    'Drive up so hard that the front foot leaves the floor.',
                    'Empuja tan fuerte que el pie delantero se despegue del suelo.',
                    'Empurre com tanta força que o pé da frente saia do chão.',
                ],
                land: LAND_ON_SAME_LEG,
            },
            mistake: KNEE_CAVES_ON_LANDING,
        },
        {
            id: 'single-leg-vertical-jump',
            name: [
                'Single-leg vertical jump',
                'Salto vertical a una pierna',
                'Salto vertical unipodal',
            ],
            aka: ['Single-leg jump', 'Salto unipodal', 'Salto com uma perna'],
            equipment: ['bodyweight'],
            stance: 'singleLeg',
            side: 'one',
            steps: { stance: ON_ONE_LEG, land: LAND_ON_SAME_LEG },
            mistake: KNEE_CAVES_ON_LANDING,
        },
        {
            id: 'kneeling-jump',
            name: ['Kneeling jump', 'Salto desde rodillas', 'Salto a partir dos joelhos'],
            aka: [
                'Kneeling jump squat; Knees to feet',
                'Salto de rodillas a sentadilla',
                'Salto de joelhos para agachamento',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'quads'],
            secondaryMuscles: ['hipFlexors', 'hamstrings'],
            level: 'advanced',
            position: 'kneeling',
            steps: {
                stance: [
                    'Kneel on a mat with your knees hip-width apart.',
                    'Arrodíllate en una colchoneta con las rodillas al ancho de la cadera.',
                    'Ajoelhe-se em um colchonete com os joelhos na largura do quadril.',
                ],
                load: [
                    'Sit back towards your heels and swing your arms behind you.',
                    'Lleva la cadera hacia los talones y los brazos atrás.',
                    'Leve o quadril em direção aos calcanhares e os braços para trás.',
                ],
                jump: [
                    'Throw your hips and arms forward and whip your feet under you.',
                    'Lanza la cadera y los brazos al frente y mete rápido los pies debajo.',
                    'Lance o quadril e os braços à frente e traga rápido os pés para baixo do corpo.',
                ],
                land: [
                    'Land in a squat, then kneel again one leg at a time.',
                    'Aterriza en sentadilla y vuelve a arrodillarte con una pierna cada vez.',
                    'Aterrisse em agachamento e ajoelhe-se de novo, uma perna de cada vez.',
                ],
            },
        },
        {
            id: 'snap-down',
            name: ['Snap-down', 'Snap down', 'Snap down'],
            aka: ['Drop squat; Landing drill', '', ''],
            equipment: ['bodyweight'],
            commonness: 4,
            level: 'beginner',
            steps: {
                load: [
                    'Rise onto your toes with your arms overhead.',
                    'Ponte de puntillas con los brazos arriba.',
                    'Fique na ponta dos pés com os braços para cima.',
                ],
                jump: [
                    'Whip your arms down and drop into a quarter squat.',
                    'Baja los brazos de golpe y cae en un cuarto de sentadilla.',
                    'Desça os braços de uma vez e caia em um quarto de agachamento.',
                ],
                land: STICK_LANDING,
            },
        },
    ],
});
