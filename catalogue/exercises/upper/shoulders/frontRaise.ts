import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { archingBack, chestOffPad, reachForward, swingingWeight } from '../phrases/coaching';
import {
    barAtThighs,
    dumbbellsAtSides,
    dumbbellsAtThighs,
    kettlebellByHorns,
    plateAtThighs,
} from '../phrases/grips';
import { lowerSlowly, raiseArmForward, raiseArmsForward } from '../phrases/movements';
import { lieChestOnIncline, lieHighIncline, sitTall, standTall } from '../phrases/positions';
import { alternateArms, switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets, timedSets } from '../sets';

const raiseOverhead: Translated = [
    'With your elbows slightly bent, raise your arms in front of you and carry on until they are overhead.',
    'Eleva los brazos casi extendidos al frente y continúa hasta llevarlos sobre la cabeza.',
    'Eleve os braços quase estendidos à frente e continue até ficarem acima da cabeça.',
];

const hangingPalmsBack: Translated = [
    'Let a dumbbell hang on each side, palms facing back.',
    'Deja colgar una mancuerna a cada lado con las palmas hacia atrás.',
    'Deixe um halter pender de cada lado, com as palmas para trás.',
];

export const frontRaise = defineFamily({
    id: 'front-raise',
    pattern: 'shoulderRaise',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts'],
    secondaryMuscles: ['sideDelts', 'chest', 'traps'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: reachForward,
    mistake: swingingWeight,
    steps: {
        setup: standTall,
        hold: dumbbellsAtThighs,
        raise: raiseArmsForward,
        lower: lowerSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-front-raise',
            name: [
                'Dumbbell front raise',
                'Elevaciones frontales con mancuernas',
                'Elevação frontal com halteres',
            ],
            aka: [
                'Front raise; Front delt raise',
                'Elevación frontal; Vuelos frontales',
                'Elevação frontal',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
        },
        {
            id: 'alternating-dumbbell-front-raise',
            name: [
                'Alternating dumbbell front raise',
                'Elevaciones frontales alternas',
                'Elevação frontal alternada',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            side: 'alternating',
            steps: { raise: raiseArmForward, sides: alternateArms },
        },
        {
            id: 'one-arm-dumbbell-front-raise',
            name: [
                'One-arm dumbbell front raise',
                'Elevación frontal con mancuerna a una mano',
                'Elevação frontal unilateral com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            steps: {
                raise: raiseArmForward,
                hold: [
                    'Hold one dumbbell in front of your thigh, palm facing you.',
                    'Sostén una mancuerna delante del muslo con la palma hacia ti.',
                    'Segure um halter à frente da coxa com a palma voltada para você.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'hammer-front-raise',
            name: [
                'Hammer front raise',
                'Elevaciones frontales con agarre neutro',
                'Elevação frontal com pegada neutra',
            ],
            aka: [
                'Neutral-grip dumbbell front raise',
                'Elevación frontal martillo',
                'Elevação frontal martelo',
            ],
            equipment: ['dumbbell'],
            grip: 'neutral',
            steps: { hold: dumbbellsAtSides },
        },
        {
            id: 'two-hand-dumbbell-front-raise',
            name: [
                'Two-hand dumbbell front raise',
                'Elevación frontal con una mancuerna a dos manos',
                'Elevação frontal com um halter nas duas mãos',
            ],
            aka: [
                'Single dumbbell raise',
                'Elevación frontal con una sola mancuerna',
                'Elevação frontal com um só halter',
            ],
            equipment: ['dumbbell'],
            grip: 'neutral',
            steps: {
                hold: [
                    'Hold one dumbbell in both hands in front of your thighs.',
                    'Sostén una mancuerna con ambas manos delante de los muslos.',
                    'Segure um halter com as duas mãos à frente das coxas.',
                ],
            },
        },
        {
            id: 'seated-dumbbell-front-raise',
            name: [
                'Seated dumbbell front raise',
                'Elevaciones frontales sentado',
                'Elevação frontal sentado',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'seated',
            steps: { setup: sitTall, hold: hangingPalmsBack },
        },
        {
            id: 'incline-dumbbell-front-raise',
            name: [
                'Incline dumbbell front raise',
                'Elevaciones frontales en banco inclinado',
                'Elevação frontal no banco inclinado',
            ],
            aka: [
                'Seated incline front raise',
                'Elevación frontal recostado',
                'Elevação frontal inclinada',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            position: 'inclineBench',
            steps: { setup: lieHighIncline, hold: hangingPalmsBack },
        },
        {
            id: 'prone-incline-front-raise',
            name: [
                'Prone incline front raise',
                'Elevaciones frontales con pecho apoyado',
                'Elevação frontal com peito apoiado',
            ],
            aka: [
                'Straight raise on incline bench',
                'Elevación frontal boca abajo',
                'Elevação frontal de bruços',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            position: 'chestSupported',
            mistake: chestOffPad,
            secondaryMuscles: ['sideDelts', 'traps'],
            steps: { setup: lieChestOnIncline, hold: hangingPalmsBack },
        },
        {
            id: 'overhead-dumbbell-front-raise',
            name: [
                'Overhead dumbbell front raise',
                'Elevaciones frontales completas con mancuernas',
                'Elevação frontal completa com halteres',
            ],
            aka: [
                'Straight-arm front delt raise above head',
                'Elevación frontal sobre la cabeza',
                'Elevação frontal acima da cabeça',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            level: 'intermediate',
            mistake: archingBack,
            steps: { raise: raiseOverhead },
        },
        {
            id: 'barbell-front-raise',
            name: [
                'Barbell front raise',
                'Elevación frontal con barra',
                'Elevação frontal com barra',
            ],
            equipment: ['barbell'],
            steps: { hold: barAtThighs },
        },
        {
            id: 'overhead-barbell-front-raise',
            name: [
                'Overhead barbell front raise',
                'Elevación frontal completa con barra',
                'Elevação frontal completa com barra',
            ],
            equipment: ['barbell'],
            commonness: 4,
            level: 'intermediate',
            mistake: archingBack,
            steps: { hold: barAtThighs, raise: raiseOverhead },
        },
        {
            id: 'plate-front-raise',
            name: [
                'Plate front raise',
                'Elevación frontal con disco',
                'Elevação frontal com anilha',
            ],
            equipment: ['plate'],
            commonness: 2,
            grip: 'neutral',
            steps: { hold: plateAtThighs },
        },
        {
            id: 'overhead-plate-raise',
            name: [
                'Overhead plate raise',
                'Elevación de disco sobre la cabeza',
                'Elevação de anilha acima da cabeça',
            ],
            equipment: ['plate'],
            grip: 'neutral',
            mistake: archingBack,
            steps: { hold: plateAtThighs, raise: raiseOverhead },
        },
        {
            id: 'plate-bus-driver',
            name: ['Plate bus driver', 'Volante con disco', 'Volante com anilha'],
            aka: [
                'Bus drivers; Car drivers; Plate steering wheel',
                'Giros de volante',
                'Motorista com anilha',
            ],
            equipment: ['plate'],
            grip: 'neutral',
            defaults: timedSets,
            measure: 'time',
            secondaryMuscles: ['sideDelts', 'rotatorCuff', 'forearms'],
            mistake: [
                'Letting the plate sink as the shoulders tire.',
                'Dejar que el disco baje al cansarse los hombros.',
                'Deixar a anilha descer quando os ombros cansam.',
            ],
            steps: {
                hold: plateAtThighs,
                lower: [
                    'Keep the plate at that height and turn it left and right like a steering wheel.',
                    'Mantén el disco a esa altura y gíralo a un lado y a otro como un volante.',
                    'Mantenha a anilha nessa altura e gire-a para os dois lados como um volante.',
                ],
            },
        },
        {
            id: 'plate-front-hold',
            name: [
                'Plate front hold',
                'Elevación frontal isométrica con disco',
                'Elevação frontal isométrica com anilha',
            ],
            equipment: ['plate'],
            commonness: 4,
            grip: 'neutral',
            defaults: timedSets,
            measure: 'time',
            mistake: [
                'Leaning back to balance the plate.',
                'Echarse hacia atrás para compensar el disco.',
                'Jogar o tronco para trás para compensar a anilha.',
            ],
            steps: {
                hold: plateAtThighs,
                lower: [
                    'Hold the plate still at that height until the time is up.',
                    'Mantén el disco inmóvil a esa altura hasta que termine el tiempo.',
                    'Mantenha a anilha parada nessa altura até o tempo acabar.',
                ],
            },
        },
        {
            id: 'kettlebell-front-raise',
            name: [
                'Kettlebell front raise',
                'Elevación frontal con pesa rusa',
                'Elevação frontal com kettlebell',
            ],
            equipment: ['kettlebell'],
            grip: 'neutral',
            steps: { hold: kettlebellByHorns },
        },
    ],
});
