import { defineFamily } from '../../family';
import { HIPS_SAG, LIGHT_FEET, STEADY_PACE } from '../advice';
import { HIGH_PLANK, RETURN_AND_SWITCH, STAND_FEET_TOGETHER } from '../phrases';
import { SHOULDERS_OVER_HANDS } from './phrases';

export const jumpingJack = defineFamily({
    id: 'jumping-jack',
    pattern: 'conditioning',
    muscleGroup: 'cardio',
    mainMuscles: ['calves', 'abductors'],
    secondaryMuscles: ['quads', 'sideDelts', 'adductors'],
    strains: ['ankle', 'knee'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 40, restS: 20 },
    position: 'standing',
    steps: {
        setup: STAND_FEET_TOGETHER,
        open: [
            'Jump your feet apart as you swing your arms out and overhead.',
            'Abre las piernas de un salto mientras subes los brazos por los lados.',
            'Salte afastando os pés enquanto eleva os braços pelos lados.',
        ],
        close: [
            'Jump your feet together as your arms come down.',
            'Junta los pies de otro salto mientras bajas los brazos.',
            'Salte de novo juntando os pés e descendo os braços.',
        ],
    },
    cue: LIGHT_FEET,
    mistake: [
        'Letting the knees cave in on landing.',
        'Dejar que las rodillas se metan hacia dentro al caer.',
        'Deixar os joelhos caírem para dentro ao aterrissar.',
    ],
    variants: [
        {
            id: 'jumping-jack',
            name: ['Jumping jack', 'Saltos de tijera', 'Polichinelo'],
            aka: [
                'Jumping jacks; Side-straddle hop',
                'Jumping jacks; Polichinelas; Payasitos',
                'Polichinelos; Saltos de tesoura',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'step-jack',
            name: ['Step jack', 'Saltos de tijera sin impacto', 'Polichinelo sem salto'],
            aka: [
                'Low-impact jumping jack; Alternating step-out',
                'Jumping jacks sin salto',
                'Polichinelo adaptado',
            ],
            equipment: ['bodyweight'],
            strains: [],
            side: 'alternating',
            steps: {
                open: [
                    'Tap one foot out to the side as both arms go overhead.',
                    'Saca un pie hacia el lado mientras subes los dos brazos.',
                    'Leve um pé para o lado enquanto eleva os dois braços.',
                ],
                close: RETURN_AND_SWITCH,
            },
            cue: STEADY_PACE,
            mistake: [
                'Raising the arms only halfway.',
                'Subir los brazos solo a medias.',
                'Subir os braços só até a metade.',
            ],
        },
        {
            id: 'seal-jack',
            name: [
                'Seal jack',
                'Saltos de tijera con palmada al frente',
                'Polichinelo com palma à frente',
            ],
            aka: ['', 'Saltos de foca', 'Polichinelo foca'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['chest', 'rearDelts', 'quads'],
            steps: {
                setup: [
                    'Stand with your feet together and your palms touching in front of your chest.',
                    'Ponte de pie con los pies juntos y las palmas unidas al frente.',
                    'Fique em pé com os pés juntos e as palmas unidas à frente.',
                ],
                open: [
                    'Jump your feet apart and open your arms wide at shoulder height.',
                    'Abre las piernas de un salto y los brazos en cruz.',
                    'Salte afastando os pés e abrindo os braços na altura dos ombros.',
                ],
                close: [
                    'Jump back in and clap with straight arms.',
                    'Cierra de otro salto y da una palmada con los brazos estirados.',
                    'Feche com outro salto e bata palma com os braços estendidos.',
                ],
            },
        },
        {
            id: 'split-jack',
            name: ['Split jack', 'Saltos de tijera frontales', 'Polichinelo frontal'],
            aka: ['Scissor jack; Cross-country skier', 'Saltos de esquí de fondo', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['calves', 'quads'],
            secondaryMuscles: ['frontDelts', 'hipFlexors'],
            side: 'alternating',
            steps: {
                open: [
                    'Jump one foot forward and the other back, raising the arm opposite the front leg.',
                    'Salta con un pie delante y otro atrás, subiendo el brazo contrario a la pierna adelantada.',
                    'Salte com um pé à frente e outro atrás, elevando o braço oposto à perna da frente.',
                ],
                close: [
                    'Swap arms and legs on every jump.',
                    'Cambia de brazo y de pierna en cada salto.',
                    'Troque os braços e as pernas a cada salto.',
                ],
            },
        },
        {
            id: 'squat-jack',
            name: ['Squat jack', 'Saltos de tijera con sentadilla', 'Polichinelo com agachamento'],
            aka: ['Pop squat; In-and-out squat', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'glutes'],
            secondaryMuscles: ['calves', 'adductors'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 30, restS: 30 },
            steps: {
                open: [
                    'Jump your feet wide and sink into a squat.',
                    'Abre las piernas de un salto y baja a sentadilla.',
                    'Salte afastando os pés e desça em um agachamento.',
                ],
                close: [
                    'Spring up and land with your feet together.',
                    'Sube de un salto y cae con los pies juntos.',
                    'Suba com um salto e aterrisse com os pés juntos.',
                ],
            },
        },
        {
            id: 'plank-jack',
            name: ['Plank jack', 'Plancha con saltos de tijera', 'Polichinelo na prancha'],
            aka: ['Plank jacks', 'Plancha abre y cierra', 'Prancha abre e fecha'],
            equipment: ['bodyweight'],
            muscleGroup: 'core',
            mainMuscles: ['abs', 'abductors'],
            secondaryMuscles: ['frontDelts', 'calves'],
            strains: ['wrist', 'shoulder', 'ankle'],
            defaults: { sets: 3, workS: 30, restS: 30 },
            position: 'plank',
            steps: {
                setup: HIGH_PLANK,
                open: [
                    'Jump your feet apart.',
                    'Separa los pies de un salto.',
                    'Afaste os pés com um salto.',
                ],
                close: [
                    'Jump them back together and keep the rhythm.',
                    'Júntalos de otro salto y mantén el ritmo.',
                    'Junte-os com outro salto e mantenha o ritmo.',
                ],
            },
            cue: SHOULDERS_OVER_HANDS,
            mistake: HIPS_SAG,
        },
    ],
});
