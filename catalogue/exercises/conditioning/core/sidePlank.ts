import { defineFamily } from '../../family';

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
        work: [
            'Hold, breathing steadily, then change sides.',
            'Aguanta sin dejar de respirar y luego cambia de lado.',
            'Sustente sem prender a respiração e depois troque de lado.',
        ],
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
    ],
});
