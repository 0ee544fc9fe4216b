import { defineFamily } from '../../family';
import { HIPS_SAG } from '../advice';
import { HOLD_THEN_SWITCH } from '../phrases';

export const sidePlank = defineFamily({
    id: 'side-plank',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'abductors', 'sideDelts'],
    strains: ['shoulder'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 30, restS: 30 },
    position: 'sideLying',
    side: 'one',
    steps: {
        setup: [
            'Lie on your side with your legs stacked and your elbow under your shoulder.',
            'Acuéstate de lado con una pierna sobre la otra y el codo bajo el hombro.',
            'Deite-se de lado com uma perna sobre a outra e o cotovelo sob o ombro.',
        ],
        lift: [
            'Lift your hips until your body is straight from head to feet.',
            'Eleva la cadera hasta alinear el cuerpo de la cabeza a los pies.',
            'Eleve o quadril até alinhar o corpo da cabeça aos pés.',
        ],
        work: HOLD_THEN_SWITCH,
    },
    cue: [
        'Push the floor away with your supporting arm.',
        'Empuja el suelo con el brazo de apoyo.',
        'Empurre o chão com o braço de apoio.',
    ],
    mistake: [
        'Letting the hips drift back or the chest turn to the floor.',
        'Llevar la cadera hacia atrás o girar el pecho hacia el suelo.',
        'Jogar o quadril para trás ou virar o peito para o chão.',
    ],
    variants: [
        {
            id: 'side-plank',
            name: ['Side plank', 'Plancha lateral', 'Prancha lateral'],
            aka: ['Side bridge', 'Puente lateral', 'Ponte lateral'],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'kneeling-side-plank',
            name: [
                'Kneeling side plank',
                'Plancha lateral de rodillas',
                'Prancha lateral com joelhos apoiados',
            ],
            aka: ['Modified side plank', '', ''],
            equipment: ['bodyweight'],
            defaults: { sets: 3, workS: 20, restS: 30 },
            steps: {
                setup: [
                    'Lie on your side with your knees bent and your elbow under your shoulder.',
                    'Acuéstate de lado con las rodillas flexionadas y el codo bajo el hombro.',
                    'Deite-se de lado com os joelhos flexionados e o cotovelo sob o ombro.',
                ],
                lift: [
                    'Lift your hips until your body is straight from head to knees.',
                    'Eleva la cadera hasta alinear el cuerpo de la cabeza a las rodillas.',
                    'Eleve o quadril até alinhar o corpo da cabeça aos joelhos.',
                ],
            },
        },
        {
            id: 'high-side-plank',
            name: ['High side plank', 'Plancha lateral alta', 'Prancha lateral alta'],
            aka: [
                'Straight-arm side plank; Vasisthasana',
                'Plancha lateral con brazo estirado',
                'Prancha lateral com braço estendido',
            ],
            equipment: ['bodyweight'],
            strains: ['shoulder', 'wrist'],
            steps: {
                setup: [
                    'Sit on one hip with your legs stacked and your hand on the floor, arm straight.',
                    'Siéntate de lado con una pierna sobre la otra y la mano en el suelo, con el brazo estirado.',
                    'Sente-se de lado com uma perna sobre a outra e a mão no chão, com o braço estendido.',
                ],
            },
        },
        {
            id: 'side-plank-hip-dip',
            name: [
                'Side plank hip dip',
                'Plancha lateral con elevación de cadera',
                'Prancha lateral com elevação de quadril',
            ],
            aka: [
                'Dynamic side plank; Side plank hip lift',
                'Plancha lateral dinámica',
                'Prancha lateral dinâmica',
            ],
            equipment: ['bodyweight'],
            level: 'intermediate',
            measure: 'reps',
            defaults: { sets: 3, reps: 12, workS: 30, restS: 45 },
            steps: {
                work: [
                    'Lower your hip almost to the floor and lift it again for each rep.',
                    'En cada repetición, baja la cadera casi hasta el suelo y vuelve a subirla.',
                    'A cada repetição, desça o quadril quase até o chão e suba de novo.',
                ],
            },
        },
        {
            id: 'side-plank-with-rotation',
            name: [
                'Side plank with rotation',
                'Plancha lateral con rotación',
                'Prancha lateral com rotação',
            ],
            aka: ['Side plank reach-through', '', ''],
            equipment: ['bodyweight'],
            pattern: 'trunkRotation',
            level: 'intermediate',
            measure: 'reps',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 45 },
            steps: {
                work: [
                    'Thread your top arm under your ribs, then open it back to the ceiling.',
                    'Pasa el brazo libre por debajo de las costillas y vuelve a abrirlo hacia el techo.',
                    'Passe o braço livre por baixo das costelas e abra-o de novo para o teto.',
                ],
            },
            mistake: HIPS_SAG,
        },
        {
            id: 'side-plank-leg-raise',
            name: [
                'Side plank leg raise',
                'Plancha lateral con elevación de pierna',
                'Prancha lateral com abdução',
            ],
            aka: ['Star plank; Side plank abduction', 'Plancha estrella', 'Prancha estrela'],
            equipment: ['bodyweight'],
            mainMuscles: ['obliques', 'abductors'],
            secondaryMuscles: ['abs', 'sideDelts'],
            level: 'advanced',
            measure: 'reps',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 45 },
            steps: {
                work: [
                    'Raise and lower your top leg without letting your hips drop.',
                    'Sube y baja la pierna de arriba sin que caiga la cadera.',
                    'Suba e desça a perna de cima sem deixar o quadril cair.',
                ],
            },
        },
        {
            id: 'side-plank-crunch',
            name: [
                'Side plank crunch',
                'Plancha lateral con crunch',
                'Prancha lateral com abdominal',
            ],
            aka: ['Side plank knee to elbow; Side plank oblique crunch', '', ''],
            equipment: ['bodyweight'],
            level: 'intermediate',
            measure: 'reps',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 45 },
            steps: {
                work: [
                    'Bring your top elbow and top knee together, then lengthen again.',
                    'Junta el codo y la rodilla de arriba y vuelve a estirarte.',
                    'Aproxime o cotovelo e o joelho de cima e volte a se estender.',
                ],
            },
        },
        {
            id: 'weighted-side-plank',
            name: [
                'Weighted side plank',
                'Plancha lateral con mancuerna',
                'Prancha lateral com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            level: 'intermediate',
            defaults: { sets: 3, workS: 20, restS: 45 },
            steps: {
                work: [
                    'Steady a dumbbell on your top hip and hold, then change sides.',
                    'Sujeta una mancuerna sobre la cadera, aguanta y luego cambia de lado.',
                    'Segure um halter sobre o quadril, sustente e depois troque de lado.',
                ],
            },
        },
        {
            id: 'copenhagen-plank',
            name: ['Copenhagen plank', 'Plancha Copenhague', 'Prancha Copenhague'],
            aka: ['Adductor side plank', 'Plancha de aductores', 'Prancha de adutores'],
            equipment: ['bodyweight', 'bench'],
            pattern: 'hipAdduction',
            muscleGroup: 'hips',
            mainMuscles: ['adductors', 'obliques'],
            secondaryMuscles: ['abs', 'sideDelts'],
            strains: ['shoulder', 'hip', 'knee'],
            level: 'advanced',
            defaults: { sets: 3, workS: 20, restS: 45 },
            steps: {
                setup: [
                    'Lie on your side with your elbow under your shoulder and your top foot on a bench.',
                    'Acuéstate de lado con el codo bajo el hombro y el pie de arriba sobre un banco.',
                    'Deite-se de lado com o cotovelo sob o ombro e o pé de cima sobre um banco.',
                ],
                lift: [
                    'Press that leg into the bench to lift your hips and your bottom leg.',
                    'Presiona el banco con esa pierna para elevar la cadera y la pierna de abajo.',
                    'Pressione o banco com essa perna para elevar o quadril e a perna de baixo.',
                ],
            },
        },
    ],
});
