import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { bandOverhead } from '../phrases/bands';
import { bandSnapsBack, leaningBackToPull, shoulderDownFirst } from '../phrases/coaching';
import { riseToStretch } from '../phrases/movements';
import { kneelTall } from '../phrases/positions';
import { compoundSets, isolationSets } from '../sets';

const elbowsInFront: Translated = [
    'Lean back slightly and pull to your upper chest, elbows close to your body.',
    'Inclínate un poco hacia atrás y tira hasta la parte alta del pecho con los codos cerca del cuerpo.',
    'Incline-se um pouco para trás e puxe até a parte alta do peito com os cotovelos perto do corpo.',
];

const wideGrip: Translated = [
    'Take the bar overhand at its bends, well outside your shoulders.',
    'Toma la barra con agarre prono por los extremos curvos, bien por fuera de los hombros.',
    'Segure a barra com pegada pronada nas curvas, bem além da largura dos ombros.',
];

const toShoulders: Translated = [
    'Pull your elbows down to your sides until your hands are beside your shoulders.',
    'Baja los codos hacia los costados hasta que las manos queden junto a los hombros.',
    'Puxe os cotovelos para as laterais do corpo até as mãos ficarem ao lado dos ombros.',
];

const sitInMachine: Translated = [
    'Sit in the machine and lock your thighs under the pads.',
    'Siéntate en la máquina y fija los muslos bajo los rodillos.',
    'Sente-se na máquina e prenda as coxas sob os apoios.',
];

export const latPulldown = defineFamily({
    id: 'lat-pulldown',
    pattern: 'verticalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats'],
    secondaryMuscles: ['biceps', 'upperBack', 'rearDelts'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'seated',
    grip: 'overhand',
    measure: 'reps',
    cue: shoulderDownFirst,
    mistake: leaningBackToPull,
    steps: {
        setup: [
            'Sit at the pulldown with your thighs locked under the pads.',
            'Siéntate frente a la polea alta con los muslos fijos bajo los rodillos.',
            'Sente-se na puxada alta com as coxas presas sob os apoios.',
        ],
        hold: [
            'Take the bar overhand, a little wider than your shoulders.',
            'Toma la barra con agarre prono, algo más ancho que los hombros.',
            'Segure a barra com pegada pronada, um pouco mais aberta que os ombros.',
        ],
        pull: [
            'Lift your chest and pull down to your collarbones, driving your elbows towards your ribs.',
            'Saca el pecho y tira hasta las clavículas llevando los codos hacia las costillas.',
            'Estufe o peito e puxe até as clavículas, levando os cotovelos em direção às costelas.',
        ],
        back: riseToStretch,
    },
    variants: [
        {
            id: 'lat-pulldown',
            name: ['Lat pulldown', 'Jalón al pecho', 'Puxada alta'],
            aka: [
                'Cable lat pulldown; Pulldown; Lat pull down; Front pulldown; Pronated grip lat pulldown',
                'Jalón frontal; Polea al pecho; Jalón en polea alta; Jalón dorsal',
                'Puxada frontal; Pulley frente; Puxador frente; Puxada na polia alta',
            ],
            equipment: ['cable'],
            commonness: 1,
        },
        {
            id: 'wide-grip-lat-pulldown',
            name: ['Wide-grip lat pulldown', 'Jalón al pecho con agarre ancho', 'Puxada aberta'],
            aka: [
                'Wide pulldown; Wide bar pull down',
                'Jalón abierto; Jalón con agarre abierto',
                'Puxada alta com pegada aberta',
            ],
            equipment: ['cable'],
            commonness: 2,
            grip: 'wide',
            steps: { hold: wideGrip },
        },
        {
            id: 'close-grip-lat-pulldown',
            name: [
                'Close-grip lat pulldown',
                'Jalón al pecho con agarre cerrado',
                'Puxada com triângulo',
            ],
            aka: [
                'V-bar pulldown; V bar pull down; Narrow-grip pulldown',
                'Jalón con agarre en V; Jalón con triángulo; Jalón estrecho',
                'Puxada alta pegada triângulo; Puxada fechada',
            ],
            equipment: ['cable'],
            commonness: 2,
            grip: 'close',
            steps: {
                pull: elbowsInFront,
                hold: [
                    'Take a V-handle with your palms facing each other.',
                    'Toma el agarre en V con las palmas enfrentadas.',
                    'Segure o triângulo com as palmas uma de frente para a outra.',
                ],
            },
        },
        {
            id: 'underhand-lat-pulldown',
            name: ['Underhand lat pulldown', 'Jalón al pecho con agarre supino', 'Puxada supinada'],
            aka: [
                'Reverse-grip lat pulldown; Supinated pulldown; Underhand pull down',
                'Jalón con agarre invertido; Jalón supino',
                'Puxada com pegada invertida',
            ],
            equipment: ['cable'],
            commonness: 2,
            grip: 'underhand',
            mainMuscles: ['lats', 'biceps'],
            secondaryMuscles: ['upperBack', 'rearDelts'],
            steps: {
                pull: elbowsInFront,
                hold: [
                    'Take the bar underhand at shoulder width.',
                    'Toma la barra con agarre supino al ancho de los hombros.',
                    'Segure a barra com pegada supinada na largura dos ombros.',
                ],
            },
        },
        {
            id: 'neutral-grip-lat-pulldown',
            name: [
                'Neutral-grip lat pulldown',
                'Jalón al pecho con agarre neutro',
                'Puxada com pegada neutra',
            ],
            aka: [
                'Parallel-grip pulldown; MAG grip pulldown',
                'Jalón neutro',
                'Puxada com barra romana',
            ],
            equipment: ['cable'],
            commonness: 2,
            grip: 'neutral',
            steps: {
                hold: [
                    'Take a bar with parallel handles at shoulder width, palms facing each other.',
                    'Toma una barra de asas paralelas al ancho de los hombros, con las palmas enfrentadas.',
                    'Segure uma barra de alças paralelas na largura dos ombros, com pegada neutra.',
                ],
            },
        },
        {
            id: 'behind-the-neck-lat-pulldown',
            name: ['Behind-the-neck lat pulldown', 'Jalón tras nuca', 'Puxada por trás'],
            aka: [
                'Wide-grip pulldown behind the neck; Rear pulldown',
                'Polea trasnuca',
                'Puxada nuca; Pulley costas',
            ],
            equipment: ['cable'],
            level: 'advanced',
            grip: 'wide',
            strains: ['shoulder', 'neck', 'elbow'],
            mistake: [
                'Craning the neck forward to get the bar lower.',
                'Adelantar el cuello para bajar más la barra.',
                'Projetar o pescoço para a frente para descer mais a barra.',
            ],
            steps: {
                hold: wideGrip,
                pull: [
                    'Sit upright and pull the bar behind your head, no lower than your ears.',
                    'Con el torso vertical, baja la barra por detrás de la cabeza sin pasar de las orejas.',
                    'Com o tronco na vertical, puxe a barra por trás da cabeça sem passar da linha das orelhas.',
                ],
            },
        },
        {
            id: 'rope-lat-pulldown',
            name: ['Rope lat pulldown', 'Jalón al pecho con cuerda', 'Puxada alta com corda'],
            equipment: ['cable'],
            commonness: 4,
            grip: 'neutral',
            steps: {
                hold: [
                    'Take one end of a rope in each hand.',
                    'Toma un extremo de la cuerda con cada mano.',
                    'Segure uma ponta da corda em cada mão.',
                ],
                pull: [
                    'Lean back slightly and pull down, spreading the ends to either side of your chest.',
                    'Inclínate un poco hacia atrás y tira separando los extremos a ambos lados del pecho.',
                    'Incline-se um pouco para trás e puxe, afastando as pontas para os lados do peito.',
                ],
            },
        },
        {
            id: 'kneeling-dual-cable-pulldown',
            name: [
                'Kneeling dual-cable pulldown',
                'Jalón de rodillas con dos poleas',
                'Puxada ajoelhada no crossover',
            ],
            aka: [
                'Full range-of-motion lat pulldown; Cable crossover pulldown',
                'Jalón en cruce de poleas',
                'Puxada cruzada',
            ],
            equipment: ['cable'],
            position: 'kneeling',
            grip: 'neutral',
            strains: ['shoulder', 'elbow', 'knee'],
            steps: {
                hold: kneelTall,
                pull: toShoulders,
                setup: [
                    'Stand between two high pulleys and take a handle in each hand.',
                    'Colócate entre dos poleas altas y toma un agarre en cada mano.',
                    'Fique entre duas polias altas e segure um puxador em cada mão.',
                ],
            },
        },
        {
            id: 'machine-lat-pulldown',
            name: ['Machine lat pulldown', 'Jalón al pecho en máquina', 'Puxada na máquina'],
            aka: [
                'Pulldown machine; Fixed pulldown; Vertical traction machine',
                'Jalón en máquina',
                'Puxada alta na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: {
                setup: sitInMachine,
                pull: toShoulders,
                hold: [
                    'Reach up and take the handles with your palms forward.',
                    'Sube los brazos y toma los agarres con las palmas al frente.',
                    'Levante os braços e segure as manoplas com as palmas para a frente.',
                ],
            },
        },
        {
            id: 'iso-lateral-pulldown',
            name: ['Iso-lateral pulldown', 'Jalón en máquina de palancas', 'Puxada articulada'],
            aka: [
                'Plate-loaded pulldown; Hammer Strength front pulldown',
                'Jalón Hammer; Jalón isolateral',
                'Puxada iso-lateral; Puxada articulada supinada',
            ],
            equipment: ['machine'],
            grip: 'underhand',
            steps: {
                setup: sitInMachine,
                pull: toShoulders,
                hold: [
                    'With both arms of the machine loaded equally, take the handles underhand.',
                    'Con el mismo peso en cada brazo de la máquina, toma los agarres en supinación.',
                    'Com a mesma carga em cada braço da máquina, segure as manoplas com pegada supinada.',
                ],
            },
        },
        {
            id: 'band-lat-pulldown',
            name: ['Band lat pulldown', 'Jalón al pecho con banda', 'Puxada alta com elástico'],
            aka: [
                'Kneeling band pulldown; Resistance band pulldown',
                'Jalón con banda elástica',
                'Puxada com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            position: 'kneeling',
            defaults: isolationSets,
            mistake: bandSnapsBack,
            steps: { setup: bandOverhead, hold: kneelTall, pull: toShoulders },
        },
    ],
});
