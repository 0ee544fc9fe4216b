import { defineFamily } from '../../family';
import { archingBack, leadWithElbow, shruggingUp } from '../phrases/coaching';
import {
    dumbbellsAtSides,
    dumbbellsHanging,
    dumbbellsPalmsForward,
    kettlebellsAtSides,
    oneDumbbellAtSide,
} from '../phrases/grips';
import { lowerSlowly, raiseArmSideways, raiseArmsSideways } from '../phrases/movements';
import { sitTall, standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets, timedSets } from '../sets';

export const lateralRaise = defineFamily({
    id: 'lateral-raise',
    pattern: 'shoulderRaise',
    muscleGroup: 'shoulders',
    mainMuscles: ['sideDelts'],
    secondaryMuscles: ['frontDelts', 'traps'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: leadWithElbow,
    mistake: shruggingUp,
    steps: {
        setup: standTall,
        hold: dumbbellsAtSides,
        raise: raiseArmsSideways,
        lower: lowerSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-lateral-raise',
            name: [
                'Dumbbell lateral raise',
                'Elevaciones laterales con mancuernas',
                'Elevação lateral com halteres',
            ],
            aka: [
                'Lateral raise; Side raise; Side lateral raise; Lat raise',
                'Elevaciones laterales; Vuelos laterales; Laterales',
                'Elevação lateral; Abdução de ombros com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 1,
        },
        {
            id: 'seated-dumbbell-lateral-raise',
            name: [
                'Seated dumbbell lateral raise',
                'Elevaciones laterales sentado',
                'Elevação lateral sentado',
            ],
            aka: [
                'Seated side lateral raise',
                'Vuelos laterales sentado',
                'Elevação lateral sentada com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            position: 'seated',
            steps: { setup: sitTall },
        },
        {
            id: 'one-arm-dumbbell-lateral-raise',
            name: [
                'One-arm dumbbell lateral raise',
                'Elevación lateral con mancuerna a una mano',
                'Elevação lateral unilateral com halter',
            ],
            equipment: ['dumbbell'],
            side: 'one',
            defaults: oneArmSets,
            steps: { hold: oneDumbbellAtSide, raise: raiseArmSideways, sides: switchSides },
        },
        {
            id: 'leaning-dumbbell-lateral-raise',
            name: [
                'Leaning dumbbell lateral raise',
                'Elevación lateral inclinada con mancuerna',
                'Elevação lateral inclinada com halter',
            ],
            aka: [
                'Lean-away lateral raise; One-handed leaning lateral raise',
                'Elevación lateral egipcia con mancuerna',
                'Elevação lateral egípcia com halter',
            ],
            equipment: ['dumbbell', 'rack'],
            level: 'intermediate',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                hold: oneDumbbellAtSide,
                raise: raiseArmSideways,
                setup: [
                    'Hold an upright with one hand, put your feet beside it and lean away until that arm is straight.',
                    'Sujétate de un poste con una mano, acerca los pies a la base e inclínate hacia fuera hasta extender ese brazo.',
                    'Segure uma coluna com uma mão, aproxime os pés da base e incline-se para fora até estender esse braço.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'side-lying-incline-lateral-raise',
            name: [
                'Side-lying incline lateral raise',
                'Elevación lateral de costado en banco inclinado',
                'Elevação lateral deitado no banco inclinado',
            ],
            aka: [
                'One-arm incline lateral raise; Lying lateral raise',
                'Elevación lateral tumbado',
                'Elevação lateral no banco 45',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            position: 'sideLying',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                setup: [
                    'Lie on your side against a bench set to about 45°.',
                    'Recuéstate de lado en un banco inclinado a unos 45°.',
                    'Deite-se de lado em um banco inclinado a cerca de 45°.',
                ],
                hold: [
                    'Hold a dumbbell against your thigh in your top hand.',
                    'Sostén una mancuerna sobre el muslo con la mano de arriba.',
                    'Segure um halter sobre a coxa com a mão de cima.',
                ],
                raise: [
                    'Raise your arm until it is at a right angle to your torso.',
                    'Eleva el brazo hasta formar un ángulo recto con el torso.',
                    'Eleve o braço até formar um ângulo reto com o tronco.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'chest-supported-lateral-raise',
            name: [
                'Chest-supported lateral raise',
                'Elevaciones laterales con pecho apoyado',
                'Elevação lateral com peito apoiado',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'chestSupported',
            secondaryMuscles: ['rearDelts', 'traps'],
            steps: {
                hold: dumbbellsHanging,
                setup: [
                    'Straddle a steeply inclined bench and rest your chest on the backrest.',
                    'Siéntate a horcajadas en un banco casi vertical y apoya el pecho en el respaldo.',
                    'Sente-se de frente para um banco quase vertical e apoie o peito no encosto.',
                ],
            },
        },
        {
            id: 'bent-arm-lateral-raise',
            name: [
                'Bent-arm lateral raise',
                'Elevaciones laterales con codos flexionados',
                'Elevação lateral com cotovelos flexionados',
            ],
            equipment: ['dumbbell'],
            steps: {
                hold: [
                    'Hold two dumbbells with your elbows bent to 90° at your sides.',
                    'Sostén dos mancuernas con los codos a 90°, pegados a los costados.',
                    'Segure dois halteres com os cotovelos a 90°, junto ao corpo.',
                ],
                raise: [
                    'Keep that angle and lift your elbows out to shoulder height.',
                    'Mantén ese ángulo y eleva los codos hacia los lados hasta la altura de los hombros.',
                    'Mantenha esse ângulo e eleve os cotovelos para os lados até a altura dos ombros.',
                ],
            },
        },
        {
            id: 'thumbs-up-lateral-raise',
            name: [
                'Thumbs-up lateral raise',
                'Elevaciones laterales con pulgares arriba',
                'Elevação lateral com polegares para cima',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            grip: 'underhand',
            secondaryMuscles: ['frontDelts', 'rotatorCuff'],
            cue: [
                'Reach for the side walls.',
                'Alarga los brazos hacia las paredes.',
                'Alongue os braços em direção às paredes.',
            ],
            steps: {
                hold: dumbbellsPalmsForward,
                raise: [
                    'Raise your arms out to shoulder height with your thumbs pointing at the ceiling.',
                    'Eleva los brazos hacia los lados hasta los hombros, con los pulgares hacia el techo.',
                    'Eleve os braços para os lados até os ombros, com os polegares para o teto.',
                ],
            },
        },
        {
            id: 'lu-raise',
            name: ['Lu raise', 'Elevaciones Lu', 'Elevação Lu'],
            aka: [
                'Full-range lateral raise; Overhead lateral raise',
                'Elevaciones laterales completas',
                'Elevação lateral completa',
            ],
            equipment: ['dumbbell'],
            level: 'intermediate',
            grip: 'rotating',
            mainMuscles: ['sideDelts', 'traps'],
            secondaryMuscles: ['frontDelts', 'rotatorCuff'],
            mistake: archingBack,
            cue: [
                'Go light and let your shoulder blades turn upwards.',
                'Usa poco peso y deja que los omóplatos giren hacia arriba.',
                'Use pouca carga e deixe as escápulas girarem para cima.',
            ],
            steps: {
                raise: [
                    'Raise your arms out to the sides and keep going until the dumbbells meet overhead.',
                    'Eleva los brazos hacia los lados y continúa hasta juntar las mancuernas sobre la cabeza.',
                    'Eleve os braços para os lados e continue até juntar os halteres acima da cabeça.',
                ],
            },
        },
        {
            id: 'partial-lateral-raise',
            name: [
                'Partial lateral raise',
                'Elevaciones laterales parciales',
                'Elevação lateral parcial',
            ],
            aka: [
                'Power partials; Heavy lateral swings',
                'Laterales parciales pesadas',
                'Elevação lateral curta',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            level: 'intermediate',
            defaults: lightSets,
            steps: {
                raise: [
                    'With heavier dumbbells than usual, raise your arms only halfway to shoulder height.',
                    'Con más peso del habitual, eleva los brazos hacia los lados solo hasta medio recorrido.',
                    'Com mais carga que o habitual, eleve os braços para os lados só até a metade do caminho.',
                ],
            },
        },
        {
            id: 'lateral-to-front-raise',
            name: [
                'Lateral-to-front raise',
                'Elevación lateral y frontal combinada',
                'Elevação lateral e frontal combinada',
            ],
            aka: [
                'Side laterals to front raise; Alternating deltoid raise',
                'Elevaciones en L',
                'Elevação em L',
            ],
            equipment: ['dumbbell'],
            level: 'intermediate',
            mainMuscles: ['sideDelts', 'frontDelts'],
            secondaryMuscles: ['traps'],
            steps: {
                lower: [
                    'Bring the dumbbells together in front of you at that height, then lower them to your thighs.',
                    'Junta las mancuernas al frente a esa altura y bájalas hasta los muslos.',
                    'Junte os halteres à frente nessa altura e desça-os até as coxas.',
                ],
            },
        },
        {
            id: 'dumbbell-crucifix-hold',
            name: [
                'Dumbbell crucifix hold',
                'Cruz isométrica con mancuernas',
                'Elevação lateral isométrica',
            ],
            aka: [
                'Crucifix; Lateral raise hold; Dumbbell iron cross',
                'Elevación lateral isométrica; Cruz de hierro',
                'Crucifixo isométrico em pé',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            defaults: timedSets,
            measure: 'time',
            cue: [
                'Keep your shoulders down and reach for the side walls.',
                'Mantén los hombros bajos y alarga los brazos hacia los lados.',
                'Mantenha os ombros baixos e alongue os braços para os lados.',
            ],
            steps: {
                lower: [
                    'Hold your arms still at that height, breathing steadily, until the time is up.',
                    'Mantén los brazos inmóviles a esa altura, respirando con calma, hasta que termine el tiempo.',
                    'Mantenha os braços parados nessa altura, respirando com calma, até o tempo acabar.',
                ],
            },
        },
        {
            id: 'kettlebell-lateral-raise',
            name: [
                'Kettlebell lateral raise',
                'Elevaciones laterales con pesas rusas',
                'Elevação lateral com kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            strains: ['shoulder', 'wrist'],
            steps: { hold: kettlebellsAtSides },
        },
        {
            id: 'plate-lateral-raise',
            name: [
                'Plate lateral raise',
                'Elevaciones laterales con discos',
                'Elevação lateral com anilhas',
            ],
            equipment: ['plate'],
            commonness: 4,
            steps: {
                hold: [
                    'Hold a small plate by its rim in each hand at your sides.',
                    'Sostén un disco pequeño por el borde en cada mano, a los costados.',
                    'Segure uma anilha pequena pela borda em cada mão, ao lado do corpo.',
                ],
            },
        },
    ],
});
