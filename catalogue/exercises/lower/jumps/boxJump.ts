import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BALLISTIC, COMPOUND, POWER, QUICK_REPS } from '../doses';
import {
    DIP_ARMS_BACK,
    HOT_FLOOR,
    KNEE_CAVES_ON_LANDING,
    LAND_QUIETLY,
    LAND_SOFTLY,
    SLOW_CONTACTS,
    STICK_LANDING,
    STIFF_LANDING,
} from '../phrases/jumps';
import { PUSHING_OFF_BACK_LEG } from '../phrases/lunges';

const ON_LOW_BOX: Translated = [
    'Stand at the edge of a box no higher than your knees.',
    'Ponte en el borde de un cajón que no supere tus rodillas.',
    'Fique na beirada de uma caixa que não passe da altura dos joelhos.',
];

const STEP_OFF_BOX: Translated = [
    'Step off, without jumping, and land on both feet.',
    'Sal con un paso, sin saltar, y aterriza con ambos pies.',
    'Saia com um passo, sem saltar, e aterrisse com os dois pés.',
];

export const boxJump = defineFamily({
    id: 'box-jump',
    pattern: 'jump',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['calves', 'hamstrings'],
    strains: ['knee', 'ankle'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: POWER,
    steps: {
        setup: [
            'Stand a short step from a stable box, feet hip-width apart.',
            'Colócate a un paso corto de un cajón estable, con los pies al ancho de la cadera.',
            'Fique a um passo curto de uma caixa firme, com os pés na largura do quadril.',
        ],
        load: DIP_ARMS_BACK,
        jump: [
            'Jump and land softly with both feet fully on the box.',
            'Salta y aterriza con suavidad, con los dos pies enteros sobre el cajón.',
            'Salte e aterrisse suavemente, com os dois pés inteiros na caixa.',
        ],
        finish: [
            'Stand tall, then step down.',
            'Enderézate del todo y baja con un pie cada vez.',
            'Estenda o corpo e desça com um pé de cada vez.',
        ],
    },
    cue: LAND_QUIETLY,
    mistake: [
        'Choosing a box so high that you land in a deep squat.',
        'Elegir un cajón tan alto que obligue a caer en sentadilla profunda.',
        'Escolher uma caixa tão alta que obrigue a cair em agachamento profundo.',
    ],
    variants: [
        {
            id: 'box-jump',
            name: ['Box jump', 'Salto al cajón', 'Salto na caixa'],
            aka: [
                'Front box jump; Box jump squat',
                'Salto a la caja; Salto al banco',
                'Salto no caixote; Salto para a caixa',
            ],
            equipment: ['box'],
            commonness: 2,
        },
        {
            id: 'seated-box-jump',
            name: [
                'Seated box jump',
                'Salto al cajón desde sentado',
                'Salto na caixa partindo sentado',
            ],
            equipment: ['box', 'bench'],
            steps: {
                setup: [
                    'Sit on a bench facing a box, feet flat.',
                    'Siéntate en un banco frente a un cajón, con los pies apoyados.',
                    'Sente-se em um banco de frente para uma caixa, com os pés no chão.',
                ],
                load: [
                    'Lean forward and swing your arms back.',
                    'Inclínate hacia delante y lleva los brazos atrás.',
                    'Incline-se à frente e leve os braços para trás.',
                ],
            },
        },
        {
            id: 'single-leg-box-jump',
            name: ['Single-leg box jump', 'Salto al cajón a una pierna', 'Salto unipodal na caixa'],
            equipment: ['box'],
            level: 'advanced',
            stance: 'singleLeg',
            side: 'one',
            steps: {
                setup: [
                    'Stand on one leg a short step from a low box.',
                    'Apóyate en una pierna a un paso corto de un cajón bajo.',
                    'Apoie-se em uma perna a um passo curto de uma caixa baixa.',
                ],
                jump: [
                    'Jump and land on the box on the same leg.',
                    'Salta y aterriza sobre el cajón con la misma pierna.',
                    'Salte e aterrisse na caixa com a mesma perna.',
                ],
            },
            mistake: KNEE_CAVES_ON_LANDING,
        },
        {
            id: 'lateral-box-jump',
            name: ['Lateral box jump', 'Salto lateral al cajón', 'Salto lateral na caixa'],
            equipment: ['box'],
            secondaryMuscles: ['calves', 'abductors', 'adductors'],
            steps: {
                setup: [
                    'Stand side-on to a low box, feet hip-width apart.',
                    'Ponte de lado a un cajón bajo, con los pies al ancho de la cadera.',
                    'Fique de lado para uma caixa baixa, com os pés na largura do quadril.',
                ],
                jump: [
                    'Jump sideways and land with both feet fully on the box.',
                    'Salta de lado y aterriza con los dos pies enteros sobre el cajón.',
                    'Salte de lado e aterrisse com os dois pés inteiros na caixa.',
                ],
            },
        },
        {
            id: 'box-jump-over',
            name: ['Box jump-over', 'Salto al cajón pasando al otro lado', 'Salto sobre a caixa'],
            aka: ['BJO; Bench jump', 'Box jump over', 'Box jump over'],
            equipment: ['box'],
            defaults: BALLISTIC,
            steps: {
                finish: [
                    'Stay low, step off the far side and turn around.',
                    'Sin enderezarte, baja por el otro lado y date la vuelta.',
                    'Sem estender o corpo, desça do outro lado e vire-se.',
                ],
            },
        },
        {
            id: 'depth-jump',
            name: ['Depth jump', 'Salto en profundidad', 'Salto em profundidade'],
            aka: ['Drop jump; Shock jump', 'Drop jump; Salto con caída', 'Drop jump'],
            equipment: ['box'],
            level: 'advanced',
            steps: {
                setup: ON_LOW_BOX,
                load: STEP_OFF_BOX,
                jump: [
                    'Rebound at once into the highest jump you can.',
                    'Rebota de inmediato con el salto más alto que puedas.',
                    'Emende na hora o salto mais alto que conseguir.',
                ],
                finish: LAND_SOFTLY,
            },
            cue: HOT_FLOOR,
            mistake: SLOW_CONTACTS,
        },
        {
            id: 'depth-drop',
            name: ['Depth drop', 'Caída desde cajón', 'Aterrissagem da caixa'],
            aka: ['Drop landing; Altitude landing', 'Aterrizaje desde cajón', 'Queda da caixa'],
            equipment: ['box'],
            commonness: 4,
            steps: {
                setup: ON_LOW_BOX,
                load: STEP_OFF_BOX,
                jump: [
                    'Absorb the impact in a half squat, arms forward.',
                    'Amortigua en media sentadilla con los brazos al frente.',
                    'Amorteça em meio agachamento com os braços à frente.',
                ],
                finish: STICK_LANDING,
            },
            mistake: STIFF_LANDING,
        },
        {
            id: 'step-up-jump',
            name: ['Step-up jump', 'Subida al cajón con salto', 'Subida na caixa com salto'],
            aka: [
                'Explosive step-up; Single-leg push-off',
                'Step up explosivo',
                'Step up explosivo',
            ],
            equipment: ['box'],
            stance: 'singleLeg',
            side: 'one',
            defaults: COMPOUND,
            steps: {
                setup: [
                    'Put one whole foot on a low box.',
                    'Apoya un pie entero sobre un cajón bajo.',
                    'Apoie um pé inteiro em uma caixa baixa.',
                ],
                load: [
                    'Shift your weight over that foot and swing your arms back.',
                    'Pasa el peso a ese pie y lleva los brazos atrás.',
                    'Passe o peso para esse pé e leve os braços para trás.',
                ],
                jump: [
                    'Drive through it and jump straight up.',
                    'Empuja con él y salta en vertical.',
                    'Empurre com ele e salte na vertical.',
                ],
                finish: [
                    'Land with the same foot on the box and the other on the floor.',
                    'Aterriza con el mismo pie en el cajón y el otro en el suelo.',
                    'Aterrisse com o mesmo pé na caixa e o outro no chão.',
                ],
            },
            mistake: PUSHING_OFF_BACK_LEG,
        },
        {
            id: 'lateral-box-shuffle',
            name: [
                'Lateral box shuffle',
                'Cambio lateral de pies sobre el step',
                'Troca lateral de pés no step',
            ],
            aka: [
                'Side-to-side box shuffle; Lateral push-off',
                'Saltos laterales sobre step',
                'Saltos laterais sobre o step',
            ],
            equipment: ['box'],
            commonness: 4,
            secondaryMuscles: ['calves', 'abductors', 'adductors'],
            side: 'alternating',
            defaults: QUICK_REPS,
            steps: {
                setup: [
                    'Stand beside a low step with the nearer foot on top.',
                    'Ponte junto a un step bajo con el pie más cercano encima.',
                    'Fique ao lado de um step baixo com o pé mais próximo em cima.',
                ],
                load: null,
                jump: [
                    'Hop across it so that the other foot lands on top.',
                    'Salta al otro lado para que el otro pie caiga encima.',
                    'Salte para o outro lado, de modo que o outro pé caia em cima.',
                ],
                finish: [
                    'Keep switching from side to side in rhythm.',
                    'Sigue cambiando de lado con ritmo.',
                    'Continue trocando de lado com ritmo.',
                ],
            },
            cue: HOT_FLOOR,
            mistake: SLOW_CONTACTS,
        },
    ],
});
