import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { HIGH_REPS, PER_SIDE } from '../doses';
import {
    ALL_FOURS,
    BAND_SNAPS_BACK,
    HIPS_SAG,
    LEANING_FOR_RANGE,
    PAUSE_OPEN,
    PELVIS_ROLLS_BACK,
} from '../phrases/hips';
import { BAND_ABOVE_KNEES } from '../phrases/holds';
import { HIPS_STILL, RETURN_SLOWLY } from '../phrases/knees';
import { HIPS_SQUARE } from '../phrases/lunges';

const KNEE_OUT_TO_SIDE: Translated = [
    'Lift one bent knee out to the side, towards hip height.',
    'Eleva una rodilla flexionada hacia el lado, hasta cerca de la altura de la cadera.',
    'Eleve um joelho flexionado para o lado, até perto da altura do quadril.',
];

export const clamshell = defineFamily({
    id: 'clamshell',
    pattern: 'hipAbduction',
    muscleGroup: 'glutes',
    mainMuscles: ['abductors', 'glutes'],
    secondaryMuscles: [],
    strains: [],
    level: 'beginner',
    position: 'sideLying',
    side: 'one',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        load: null,
        setup: [
            'Lie on your side with your knees bent and your feet together.',
            'Acuéstate de lado con las rodillas flexionadas y los pies juntos.',
            'Deite-se de lado com os joelhos flexionados e os pés unidos.',
        ],
        open: [
            'Lift the top knee without letting your feet part.',
            'Eleva la rodilla de arriba sin separar los pies.',
            'Eleve o joelho de cima sem separar os pés.',
        ],
        close: RETURN_SLOWLY,
    },
    cue: HIPS_STILL,
    mistake: PELVIS_ROLLS_BACK,
    variants: [
        {
            id: 'clamshell',
            name: ['Clamshell', 'Almeja', 'Ostra'],
            aka: ['Side-lying clamshell; Clam', 'Clamshell; Concha', 'Concha; Clamshell'],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'band-clamshell',
            name: ['Band clamshell', 'Almeja con banda', 'Ostra com elástico'],
            aka: ['Banded clamshell', 'Clamshell con minibanda', 'Concha com miniband'],
            equipment: ['band'],
            commonness: 2,
            steps: { load: BAND_ABOVE_KNEES },
        },
        {
            id: 'reverse-clamshell',
            name: ['Reverse clamshell', 'Almeja inversa', 'Ostra invertida'],
            aka: [
                'Side-lying hip internal rotation',
                'Rotación interna de cadera de costado',
                'Rotação interna de quadril deitado de lado',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            mainMuscles: ['abductors'],
            steps: {
                open: [
                    'Keep your knees together and lift the top foot.',
                    'Mantén las rodillas juntas y eleva el pie de arriba.',
                    'Mantenha os joelhos unidos e eleve o pé de cima.',
                ],
            },
        },
        {
            id: 'side-plank-clamshell',
            name: ['Side plank clamshell', 'Almeja en plancha lateral', 'Ostra em prancha lateral'],
            aka: [
                'Side-lying hip raise; Elevated clamshell',
                'Almeja con elevación de cadera',
                'Ostra com elevação de quadril',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['obliques'],
            strains: ['shoulder'],
            level: 'intermediate',
            defaults: PER_SIDE,
            steps: {
                setup: [
                    'Lie on your side, propped on your forearm, with your knees bent and stacked.',
                    'Acuéstate de lado sobre el antebrazo, con las rodillas flexionadas y juntas.',
                    'Deite-se de lado sobre o antebraço, com os joelhos flexionados e unidos.',
                ],
                open: [
                    'Push through the lower knee to lift your hips as the top knee opens.',
                    'Empuja con la rodilla de abajo para subir la cadera mientras abres la de arriba.',
                    'Empurre com o joelho de baixo para elevar o quadril enquanto abre o de cima.',
                ],
            },
            cue: PAUSE_OPEN,
            mistake: HIPS_SAG,
        },
        {
            id: 'standing-clamshell',
            name: ['Standing clamshell', 'Almeja de pie con banda', 'Ostra em pé com elástico'],
            equipment: ['band'],
            commonness: 4,
            position: 'standing',
            stance: 'singleLeg',
            steps: {
                load: BAND_ABOVE_KNEES,
                setup: [
                    'Stand on one bent leg with the other foot flat on a wall behind you.',
                    'Apóyate en una pierna flexionada y pon la planta del otro pie en la pared, detrás de ti.',
                    'Apoie-se em uma perna flexionada e coloque a sola do outro pé na parede atrás de você.',
                ],
                open: [
                    'Turn the raised knee out while the standing knee stays put.',
                    'Abre la rodilla elevada sin mover la de apoyo.',
                    'Abra o joelho elevado sem mexer o de apoio.',
                ],
            },
            cue: HIPS_SQUARE,
            mistake: BAND_SNAPS_BACK,
        },
        {
            id: 'fire-hydrant',
            name: ['Fire hydrant', 'Abducción de cadera en cuadrupedia', 'Hidrante'],
            aka: [
                'Quadruped hip abduction; Dirty dog',
                'Hidrante; Boca de incendio; Patada lateral en cuadrupedia',
                'Abdução em quatro apoios; Cachorrinho',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            secondaryMuscles: ['abs'],
            strains: ['wrist'],
            position: 'quadruped',
            steps: { setup: ALL_FOURS, open: KNEE_OUT_TO_SIDE },
            mistake: LEANING_FOR_RANGE,
        },
        {
            id: 'band-fire-hydrant',
            name: [
                'Band fire hydrant',
                'Abducción de cadera en cuadrupedia con banda',
                'Hidrante com elástico',
            ],
            aka: [
                'Banded fire hydrant',
                'Hidrante con banda',
                'Abdução em quatro apoios com miniband',
            ],
            equipment: ['band'],
            secondaryMuscles: ['abs'],
            strains: ['wrist'],
            position: 'quadruped',
            steps: { load: BAND_ABOVE_KNEES, setup: ALL_FOURS, open: KNEE_OUT_TO_SIDE },
            mistake: LEANING_FOR_RANGE,
        },
    ],
});
