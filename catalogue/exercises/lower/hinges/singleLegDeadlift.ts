import { defineFamily } from '../../family';
import { COMPOUND, PER_SIDE } from '../doses';
import { BAR_AT_THIGHS, DUMBBELLS_AT_THIGHS, ON_ONE_LEG } from '../phrases/hinges';
import { DUMBBELL_AND_SUPPORT } from '../phrases/lunges';

export const singleLegDeadlift = defineFamily({
    id: 'single-leg-deadlift',
    pattern: 'hinge',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['abductors', 'lowerBack', 'abs'],
    strains: ['lowerBack', 'hip', 'ankle'],
    level: 'intermediate',
    position: 'standing',
    stance: 'singleLeg',
    side: 'one',
    measure: 'reps',
    defaults: PER_SIDE,
    steps: {
        hold: null,
        stance: ON_ONE_LEG,
        lower: [
            'Tip forward from the hip as the free leg reaches straight back.',
            'Inclínate desde la cadera mientras estiras la pierna libre hacia atrás.',
            'Incline-se a partir do quadril enquanto estende a perna livre para trás.',
        ],
        rise: [
            'Squeeze the standing glute to come back upright.',
            'Aprieta el glúteo de la pierna de apoyo para enderezarte.',
            'Contraia o glúteo da perna de apoio para endireitar o corpo.',
        ],
    },
    cue: [
        'One long line from head to heel.',
        'Una línea recta de la cabeza al talón.',
        'Uma linha reta da cabeça ao calcanhar.',
    ],
    mistake: [
        'Letting the hip of the raised leg roll open.',
        'Dejar que se abra la cadera de la pierna elevada.',
        'Deixar o quadril girar para o lado da perna elevada.',
    ],
    variants: [
        {
            id: 'single-leg-romanian-deadlift',
            name: [
                'Single-leg Romanian deadlift',
                'Peso muerto rumano a una pierna',
                'Stiff unilateral',
            ],
            aka: [
                'Single-leg RDL; Single-leg deadlift; Arabesque; Drinking bird',
                'Peso muerto a una pierna; Peso muerto unilateral',
                'Terra romeno unilateral; Avião',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            strains: ['hip', 'ankle'],
            level: 'beginner',
        },
        {
            id: 'dumbbell-single-leg-romanian-deadlift',
            name: [
                'Dumbbell single-leg Romanian deadlift',
                'Peso muerto rumano a una pierna con mancuernas',
                'Stiff unilateral com halteres',
            ],
            aka: [
                'Dumbbell single-leg RDL',
                'Peso muerto unilateral con mancuernas',
                'Terra romeno unilateral com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            steps: { hold: DUMBBELLS_AT_THIGHS },
        },
        {
            id: 'kettlebell-single-leg-deadlift',
            name: [
                'Kettlebell single-leg deadlift',
                'Peso muerto a una pierna con pesa rusa',
                'Stiff unilateral com kettlebell',
            ],
            aka: [
                'Kettlebell one-legged deadlift; Kettlebell single-leg RDL',
                'Peso muerto unilateral con kettlebell',
                'Terra unilateral com kettlebell',
            ],
            equipment: ['kettlebell'],
            steps: {
                hold: [
                    'Hold a kettlebell on the side of the leg that will lift.',
                    'Sujeta una pesa rusa del lado de la pierna que vas a elevar.',
                    'Segure um kettlebell do lado da perna que vai subir.',
                ],
            },
        },
        {
            id: 'barbell-single-leg-romanian-deadlift',
            name: [
                'Barbell single-leg Romanian deadlift',
                'Peso muerto rumano a una pierna con barra',
                'Stiff unilateral com barra',
            ],
            aka: [
                'Barbell single-leg RDL',
                'Peso muerto unilateral con barra',
                'Terra romeno unilateral com barra',
            ],
            equipment: ['barbell'],
            level: 'advanced',
            defaults: COMPOUND,
            steps: { hold: BAR_AT_THIGHS },
        },
        {
            id: 'landmine-single-leg-romanian-deadlift',
            name: [
                'Landmine single-leg Romanian deadlift',
                'Peso muerto rumano a una pierna con landmine',
                'Stiff unilateral no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            commonness: 4,
            steps: {
                hold: [
                    'Face the landmine and hold the end of the bar on the side of the leg that will lift.',
                    'De frente al landmine, sujeta el extremo de la barra del lado de la pierna que vas a elevar.',
                    'De frente para o landmine, segure a ponta da barra do lado da perna que vai subir.',
                ],
            },
        },
        {
            id: 'cable-single-leg-romanian-deadlift',
            name: [
                'Cable single-leg Romanian deadlift',
                'Peso muerto rumano a una pierna en polea',
                'Stiff unilateral na polia',
            ],
            equipment: ['cable'],
            commonness: 4,
            steps: {
                hold: [
                    'Face a low pulley and hold its handle on the side of the leg that will lift.',
                    'De frente a una polea baja, sujeta el agarre del lado de la pierna que vas a elevar.',
                    'De frente para a polia baixa, segure o puxador do lado da perna que vai subir.',
                ],
            },
        },
        {
            id: 'supported-single-leg-romanian-deadlift',
            name: [
                'Supported single-leg Romanian deadlift',
                'Peso muerto rumano a una pierna con apoyo',
                'Stiff unilateral com apoio',
            ],
            aka: [
                'Hand-supported single-leg RDL',
                'Peso muerto unilateral asistido',
                'Stiff unilateral assistido',
            ],
            equipment: ['dumbbell'],
            strains: ['lowerBack', 'hip'],
            level: 'beginner',
            steps: { hold: DUMBBELL_AND_SUPPORT },
        },
    ],
});
