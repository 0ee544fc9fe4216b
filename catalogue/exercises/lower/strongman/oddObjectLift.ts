import { defineFamily } from '../../family';
import { POWER, WEIGHTLIFTING } from '../doses';
import { HIPS_DO_THE_WORK } from '../phrases/kettlebell';

export const oddObjectLift = defineFamily({
    id: 'odd-object-lift',
    pattern: 'hinge',
    muscleGroup: 'fullBody',
    mainMuscles: ['glutes', 'hamstrings', 'quads', 'lowerBack'],
    secondaryMuscles: ['upperBack', 'biceps', 'forearms', 'abs'],
    strains: ['lowerBack', 'hip', 'knee', 'elbow'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: POWER,
    steps: {
        setup: [
            'Straddle the sandbag, squat and work your hands under it.',
            'Colócate con el saco entre los pies, agáchate y mete las manos por debajo.',
            'Fique com o sandbag entre os pés, agache e encaixe as mãos por baixo.',
        ],
        lap: [
            'Lift the load onto your lap and wrap your arms around it.',
            'Sube la carga a los muslos y rodéala con los brazos.',
            'Suba a carga até as coxas e envolva-a com os braços.',
        ],
        lift: [
            'Drive your hips forward and place it on the platform.',
            'Extiende la cadera con fuerza y coloca la carga sobre la plataforma.',
            'Estenda o quadril com força e coloque-a sobre a plataforma.',
        ],
        finish: [
            'Return it to the floor and reset.',
            'Devuélvela al suelo y vuelve a colocarte.',
            'Devolva-a ao chão e reposicione-se.',
        ],
    },
    cue: HIPS_DO_THE_WORK,
    mistake: [
        'Lifting from the floor with bent arms.',
        'Levantar desde el suelo con los codos flexionados.',
        'Tirar a carga do chão com os cotovelos flexionados.',
    ],
    variants: [
        {
            id: 'sandbag-to-shoulder',
            name: ['Sandbag to shoulder', 'Saco al hombro', 'Sandbag ao ombro'],
            aka: [
                'Sandbag shouldering; Ground to shoulder',
                'Cargada de saco al hombro',
                'Levantamento de saco de areia ao ombro',
            ],
            equipment: ['sandbag'],
            steps: {
                lift: [
                    'Drive your hips forward and heave it onto one shoulder.',
                    'Extiende la cadera con fuerza y sube la carga a un hombro.',
                    'Estenda o quadril com força e leve-a até um ombro.',
                ],
            },
        },
        {
            id: 'sandbag-over-shoulder',
            name: [
                'Sandbag over shoulder',
                'Saco por encima del hombro',
                'Sandbag por cima do ombro',
            ],
            aka: [
                'Sandbag toss over shoulder; D-ball over shoulder',
                'Lanzamiento de saco sobre el hombro',
                'Arremesso de saco sobre o ombro',
            ],
            equipment: ['sandbag'],
            steps: {
                lift: [
                    'Extend explosively and roll it over one shoulder.',
                    'Extiende el cuerpo de forma explosiva y hazla pasar por encima de un hombro.',
                    'Estenda o corpo com explosão e role-a por cima de um ombro.',
                ],
                finish: [
                    'Let it drop behind you, turn around and go again.',
                    'Déjala caer detrás de ti, date la vuelta y repite.',
                    'Deixe-a cair atrás de você, vire-se e repita.',
                ],
            },
        },
        {
            id: 'sandbag-load',
            name: ['Sandbag load', 'Carga de saco a plataforma', 'Sandbag na plataforma'],
            aka: [
                'Sandbag to platform; Keg load',
                'Subir el saco al cajón',
                'Colocar o saco de areia na caixa',
            ],
            equipment: ['sandbag', 'box'],
            commonness: 4,
        },
        {
            id: 'atlas-stone-lift',
            name: [
                'Atlas stone lift',
                'Levantamiento de piedra Atlas',
                'Levantamento de pedra Atlas',
            ],
            aka: ['Atlas stones; Stone load', 'Piedras de Atlas', 'Atlas stone'],
            equipment: ['other', 'box'],
            commonness: 4,
            level: 'advanced',
            defaults: WEIGHTLIFTING,
            steps: {
                setup: [
                    'Straddle the stone, hinge down and cup it low with straight arms.',
                    'Colócate con la piedra entre los pies, inclínate y abrázala por abajo con los brazos estirados.',
                    'Fique com a pedra entre os pés, incline-se e abrace-a por baixo com os braços estendidos.',
                ],
            },
        },
        {
            id: 'tire-flip',
            name: ['Tyre flip', 'Volteo de neumático', 'Virada de pneu'],
            aka: [
                'Tire flip',
                'Volteo de llanta; Volteo de rueda',
                'Tombamento de pneu; Virar pneu',
            ],
            equipment: ['other'],
            secondaryMuscles: ['chest', 'frontDelts', 'biceps', 'calves'],
            level: 'advanced',
            steps: {
                setup: [
                    'Squat with your chest against the tyre and your fingers under its edge.',
                    'Agáchate con el pecho contra el neumático y los dedos bajo el borde.',
                    'Agache com o peito contra o pneu e os dedos sob a borda.',
                ],
                lap: [
                    'Drive up and forward with your legs, arms long.',
                    'Empuja arriba y al frente con las piernas, con los brazos estirados.',
                    'Empurre para cima e para a frente com as pernas, com os braços estendidos.',
                ],
                lift: [
                    'Step in and turn your hands over as it passes your hips.',
                    'Da un paso al frente y gira las manos cuando pase de la cadera.',
                    'Dê um passo à frente e vire as mãos quando ele passar do quadril.',
                ],
                finish: [
                    'Push it over and follow it.',
                    'Empújalo hasta volcarlo y acércate de nuevo.',
                    'Empurre-o até tombar e aproxime-se de novo.',
                ],
            },
        },
    ],
});
