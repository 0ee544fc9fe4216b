import { defineFamily } from '../../family';
import { EYES_DOWN, HANGING_ON_RAILS, TALKING_PACE } from '../advice';
import { LIE_FACE_DOWN, LIE_FACE_DOWN_LONG, SWING_ARMS } from '../phrases';

export const floorArmRaise = defineFamily({
    id: 'floor-arm-raise',
    pattern: 'rearDelt',
    muscleGroup: 'back',
    mainMuscles: ['upperBack', 'rearDelts'],
    secondaryMuscles: ['traps', 'lowerBack'],
    strains: ['shoulder'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 45, restS: 45 },
    position: 'prone',
    steps: { setup: LIE_FACE_DOWN_LONG, lift: null, finish: null },
    cue: EYES_DOWN,
    mistake: [
        'Shrugging the shoulders towards the ears.',
        'Encoger los hombros hacia las orejas.',
        'Encolher os ombros em direção às orelhas.',
    ],
    variants: [
        {
            id: 'reverse-snow-angel',
            name: ['Reverse snow angel', 'Ángel invertido', 'Anjo invertido'],
            aka: ['Prone angel; Around the world superman', 'Ángel boca abajo', 'Anjo de bruços'],
            equipment: ['bodyweight'],
            steps: {
                setup: LIE_FACE_DOWN,
                lift: [
                    'Lift your chest slightly and sweep your straight arms out and overhead.',
                    'Eleva un poco el pecho y lleva los brazos estirados por los lados hasta el frente.',
                    'Eleve um pouco o peito e leve os braços estendidos pelos lados até a frente.',
                ],
                finish: [
                    'Sweep them back to your hips without touching the floor.',
                    'Llévalos de nuevo a la cadera sin tocar el suelo.',
                    'Traga-os de volta ao quadril sem tocar o chão.',
                ],
            },
        },
        {
            id: 'floor-y-t-w-raise',
            name: ['Floor Y-T-W raise', 'Y-T-W en el suelo', 'Y-T-W no solo'],
            aka: ['YTW; YWT; Prone Y-T-W', 'Elevaciones YTW', 'Elevação YTW'],
            equipment: ['bodyweight'],
            mainMuscles: ['traps', 'rearDelts'],
            secondaryMuscles: ['upperBack', 'rotatorCuff'],
            defaults: { sets: 3, reps: 6, workS: 45, restS: 45 },
            steps: {
                lift: [
                    'With your thumbs up, lift your arms in a Y, then out wide in a T.',
                    'Con los pulgares arriba, eleva los brazos en Y y después abiertos en T.',
                    'Com os polegares para cima, eleve os braços em Y e depois abertos em T.',
                ],
                finish: [
                    'Bend your elbows and lift once more in a W to finish the rep.',
                    'Flexiona los codos y elévalos en W para completar la repetición.',
                    'Flexione os cotovelos e eleve-os em W para completar a repetição.',
                ],
            },
        },
    ],
});

export const walk = defineFamily({
    id: 'walk',
    pattern: 'cardio',
    muscleGroup: 'cardio',
    mainMuscles: ['quads', 'calves'],
    secondaryMuscles: ['glutes', 'hamstrings'],
    strains: [],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 1, workS: 900, restS: 60 },
    position: 'standing',
    steps: {
        setup: [
            'Stand tall and look ahead.',
            'Mantén el torso erguido y la mirada al frente.',
            'Mantenha o tronco ereto e o olhar à frente.',
        ],
        stride: [
            'Walk briskly, rolling from heel to toe.',
            'Camina a buen paso, apoyando del talón a la punta.',
            'Caminhe em ritmo firme, apoiando do calcanhar à ponta.',
        ],
        finish: SWING_ARMS,
    },
    cue: TALKING_PACE,
    mistake: [
        'Slouching and looking at your feet.',
        'Encorvarse y mirarse los pies.',
        'Curvar-se e olhar para os pés.',
    ],
    variants: [
        {
            id: 'walk',
            name: ['Walk', 'Caminar', 'Caminhada'],
            aka: ['Walking; Brisk walk', 'Caminata; Andar', 'Caminhar; Andar'],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'treadmill-walk',
            name: ['Treadmill walk', 'Caminar en cinta', 'Caminhada na esteira'],
            aka: ['Walking (treadmill)', 'Caminar en caminadora', 'Caminhada na passadeira'],
            equipment: ['treadmill'],
            commonness: 2,
            steps: {
                setup: [
                    'Clip on the safety key and start the belt slowly.',
                    'Engancha la llave de seguridad y arranca la cinta despacio.',
                    'Prenda a chave de segurança e ligue a esteira devagar.',
                ],
            },
        },
        {
            id: 'incline-treadmill-walk',
            name: [
                'Incline treadmill walk',
                'Caminar en cinta con inclinación',
                'Caminhada na esteira inclinada',
            ],
            aka: ['Incline walk; 12-3-30', 'Caminata en pendiente', 'Caminhada inclinada'],
            equipment: ['treadmill'],
            commonness: 2,
            mainMuscles: ['glutes', 'calves'],
            secondaryMuscles: ['quads', 'hamstrings'],
            strains: ['ankle'],
            steps: {
                setup: [
                    'Start the belt slowly and raise the incline to between 8 and 12 percent.',
                    'Arranca la cinta despacio y ajusta la inclinación entre un 8 y un 12 por ciento.',
                    'Ligue a esteira devagar e ajuste a inclinação entre 8 e 12 por cento.',
                ],
            },
            mistake: HANGING_ON_RAILS,
        },
        {
            id: 'hike',
            name: ['Hike', 'Senderismo', 'Trilha'],
            aka: [
                'Hiking; Trail walk; Trekking',
                'Trekking; Caminata de montaña',
                'Trekking; Caminhada em trilha',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'glutes'],
            secondaryMuscles: ['calves', 'hamstrings'],
            strains: ['knee', 'ankle'],
            steps: {
                setup: [
                    'Wear shoes that grip and watch the trail a few steps ahead.',
                    'Usa calzado con buen agarre y mira el sendero unos pasos por delante.',
                    'Use um calçado com boa aderência e observe a trilha alguns passos à frente.',
                ],
                stride: [
                    'Shorten your stride uphill and keep your knees soft downhill.',
                    'Acorta el paso al subir y amortigua con las rodillas al bajar.',
                    'Encurte o passo nas subidas e amorteça com os joelhos nas descidas.',
                ],
            },
        },
        {
            id: 'ruck',
            name: ['Ruck', 'Marcha con mochila', 'Caminhada com mochila'],
            aka: [
                'Rucking; Weighted walk',
                'Rucking; Caminata con peso',
                'Rucking; Caminhada com carga',
            ],
            equipment: ['other'],
            commonness: 4,
            secondaryMuscles: ['glutes', 'traps', 'abs'],
            strains: ['knee', 'lowerBack'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Strap a loaded backpack high and tight on your back.',
                    'Ajusta una mochila cargada, alta y pegada a la espalda.',
                    'Ajuste uma mochila com carga, alta e rente às costas.',
                ],
            },
        },
        {
            id: 'march-in-place',
            name: ['March in place', 'Marcha en el lugar', 'Marcha estacionária'],
            aka: ['Marching on the spot', 'Marcha en el sitio', 'Marcha no lugar'],
            equipment: ['bodyweight'],
            mainMuscles: ['hipFlexors', 'quads'],
            secondaryMuscles: ['calves', 'abs'],
            defaults: { sets: 3, workS: 60, restS: 20 },
            steps: {
                stride: [
                    'Lift one knee and then the other to hip height, without moving forward.',
                    'Sube una rodilla y luego la otra a la altura de la cadera, sin avanzar.',
                    'Suba um joelho e depois o outro até a altura do quadril, sem sair do lugar.',
                ],
            },
        },
    ],
});
