import { defineFamily } from '../../family';
import { HEAVY_LANDING, LIGHT_FEET } from '../advice';
import { STAND_HIP_WIDTH, SWING_ARMS } from '../phrases';

export const run = defineFamily({
    id: 'run',
    pattern: 'cardio',
    muscleGroup: 'cardio',
    mainMuscles: ['quads', 'calves'],
    secondaryMuscles: ['hamstrings', 'glutes', 'hipFlexors'],
    strains: ['knee', 'ankle'],
    level: 'beginner',
    measure: 'distance',
    defaults: { sets: 1, distanceM: 2000, workS: 720, restS: 60 },
    position: 'standing',
    steps: {
        setup: [
            'Start with a brisk walk, then ease into a run.',
            'Empieza caminando rápido y pasa poco a poco a correr.',
            'Comece caminhando rápido e passe aos poucos para a corrida.',
        ],
        stride: [
            'Run tall with short, quick steps, landing under your hips.',
            'Corre con el torso erguido y pasos cortos y ágiles, pisando bajo la cadera.',
            'Corra com o tronco ereto e passos curtos e rápidos, pisando abaixo do quadril.',
        ],
        finish: [
            'Hold an even pace, then walk to cool down.',
            'Mantén un ritmo constante y termina caminando.',
            'Mantenha um ritmo constante e termine caminhando.',
        ],
    },
    cue: [
        'Relax your shoulders and swing your arms from front to back.',
        'Relaja los hombros y mueve los brazos de delante hacia atrás.',
        'Relaxe os ombros e balance os braços para a frente e para trás.',
    ],
    mistake: [
        'Overstriding, with the foot landing far ahead of the body.',
        'Alargar la zancada y pisar muy por delante del cuerpo.',
        'Alongar demais a passada e pisar muito à frente do corpo.',
    ],
    variants: [
        {
            id: 'run',
            name: ['Run', 'Correr', 'Corrida'],
            aka: [
                'Running; Jog; Jogging; Outdoor run; Hyrox run',
                'Carrera; Trote; Trotar; Running',
                'Correr; Corrida de rua; Trote; Cooper',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
        {
            id: 'treadmill-run',
            name: ['Treadmill run', 'Correr en cinta', 'Corrida na esteira'],
            aka: [
                'Treadmill; Running (treadmill)',
                'Cinta; Caminadora; Trotadora',
                'Esteira; Passadeira',
            ],
            equipment: ['treadmill'],
            commonness: 2,
            measure: 'time',
            defaults: { sets: 1, workS: 900, restS: 60 },
            steps: {
                setup: [
                    'Clip on the safety key, start at a walk and raise the speed gradually.',
                    'Engancha la llave de seguridad, empieza caminando y sube la velocidad poco a poco.',
                    'Prenda a chave de segurança, comece caminhando e aumente a velocidade aos poucos.',
                ],
            },
        },
        {
            id: 'sprint',
            name: ['Sprint', 'Sprint', 'Tiro de corrida'],
            aka: [
                'Sprints; Wind sprints; Interval run',
                'Esprint; Piques; Series de velocidad',
                'Sprint; Tiros; Corrida intervalada',
            ],
            equipment: ['bodyweight'],
            pattern: 'conditioning',
            mainMuscles: ['hamstrings', 'glutes', 'quads'],
            secondaryMuscles: ['calves', 'hipFlexors', 'abs'],
            strains: ['knee', 'ankle', 'hip'],
            level: 'intermediate',
            defaults: { sets: 6, distanceM: 60, workS: 12, restS: 90 },
            steps: {
                setup: [
                    'Warm up thoroughly, then set off leaning forward.',
                    'Calienta a fondo y arranca con el cuerpo inclinado hacia delante.',
                    'Aqueça bem e arranque com o corpo inclinado à frente.',
                ],
                stride: [
                    'Build to top speed, driving your knees and pumping your arms.',
                    'Acelera al máximo, subiendo las rodillas y braceando con fuerza.',
                    'Acelere ao máximo, subindo os joelhos e movendo os braços com força.',
                ],
                finish: [
                    'Slow down gradually and walk back to recover.',
                    'Frena poco a poco y vuelve caminando para recuperarte.',
                    'Desacelere aos poucos e volte caminhando para se recuperar.',
                ],
            },
        },
        {
            id: 'incline-treadmill-run',
            name: [
                'Incline treadmill run',
                'Correr en cinta con inclinación',
                'Corrida na esteira inclinada',
            ],
            aka: ['Hill run; Treadmill hill intervals', 'Cuestas en cinta', 'Corrida em subida'],
            equipment: ['treadmill'],
            mainMuscles: ['glutes', 'quads', 'calves'],
            secondaryMuscles: ['hamstrings', 'hipFlexors'],
            level: 'intermediate',
            measure: 'time',
            defaults: { sets: 5, workS: 60, restS: 90 },
            steps: {
                setup: [
                    'Warm up on the flat, then set the incline to between 4 and 8 percent.',
                    'Calienta sin pendiente y ajusta la inclinación entre un 4 y un 8 por ciento.',
                    'Aqueça no plano e ajuste a inclinação entre 4 e 8 por cento.',
                ],
                stride: [
                    'Run with short steps, leaning slightly into the slope.',
                    'Corre con pasos cortos, inclinándote un poco hacia la pendiente.',
                    'Corra com passos curtos, inclinando-se um pouco para a subida.',
                ],
            },
        },
        {
            id: 'jog-in-place',
            name: ['Jog in place', 'Trote en el lugar', 'Corrida estacionária'],
            aka: [
                'Running in place; Jogging on the spot',
                'Correr en el lugar; Trote en el sitio',
                'Corrida no lugar; Corrida parada',
            ],
            equipment: ['bodyweight'],
            measure: 'time',
            defaults: { sets: 3, workS: 60, restS: 20 },
            steps: {
                setup: STAND_HIP_WIDTH,
                stride: [
                    'Jog without moving forward, lifting each foot just off the floor.',
                    'Trota sin avanzar, despegando un poco cada pie.',
                    'Trote sem sair do lugar, tirando um pouco cada pé do chão.',
                ],
                finish: SWING_ARMS,
            },
            cue: LIGHT_FEET,
            mistake: HEAVY_LANDING,
        },
    ],
});
