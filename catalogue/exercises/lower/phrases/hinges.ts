import type { Translated } from '@src/core/language';

export const GRIP_OUTSIDE_LEGS: Translated = [
    'Hinge down, grip the bar just outside your legs and flatten your back.',
    'Lleva la cadera atrás, agarra la barra por fuera de las piernas y pon la espalda recta.',
    'Leve o quadril para trás, segure a barra por fora das pernas e alinhe a coluna.',
];

export const LIFT_BAR_CLOSE: Translated = [
    'Brace, push the floor away and stand tall with the bar close to your legs.',
    'Aprieta el abdomen, empuja el suelo y sube con la barra pegada a las piernas.',
    'Contraia o abdômen, empurre o chão e suba com a barra rente às pernas.',
];

export const SET_BAR_DOWN: Translated = [
    'Send your hips back, then bend your knees to set the bar down.',
    'Lleva la cadera atrás y luego flexiona las rodillas para apoyar la barra.',
    'Leve o quadril para trás e depois flexione os joelhos para apoiar a barra.',
];

export const PUSH_FLOOR_AWAY: Translated = [
    'Push the floor away.',
    'Empuja el suelo con los pies.',
    'Empurre o chão com os pés.',
];

export const ROUNDING_OFF_FLOOR: Translated = [
    'Rounding the lower back as the lift starts.',
    'Redondear la zona lumbar al iniciar el tirón.',
    'Arredondar a lombar no início da puxada.',
];

export const BAR_AT_THIGHS: Translated = [
    'Hold the bar against your thighs with an overhand grip.',
    'Sujeta la barra delante de los muslos con agarre prono.',
    'Segure a barra à frente das coxas com pegada pronada.',
];

export const HINGE_TO_STRETCH: Translated = [
    'Push your hips back with a flat back until your hamstrings are well stretched.',
    'Lleva la cadera atrás con la espalda recta hasta notar un buen estiramiento en los isquiotibiales.',
    'Leve o quadril para trás com a coluna reta até alongar bem os posteriores de coxa.',
];

export const HIPS_FORWARD_KNEELING: Translated = [
    'Drive your hips forward until you are kneeling tall.',
    'Lleva la cadera hacia delante hasta erguirte sobre las rodillas.',
    'Leve o quadril para a frente até erguer o corpo sobre os joelhos.',
];

export const HIPS_FORWARD: Translated = [
    'Drive your hips forward to stand tall.',
    'Lleva la cadera hacia delante hasta enderezarte.',
    'Leve o quadril para a frente até endireitar o corpo.',
];

export const HIPS_BACK_NOT_DOWN: Translated = [
    'Hips go back, not down.',
    'La cadera va hacia atrás, no hacia abajo.',
    'O quadril vai para trás, não para baixo.',
];

export const ROUNDING_FOR_DEPTH: Translated = [
    'Rounding the back to get lower.',
    'Redondear la espalda para bajar más.',
    'Arredondar as costas para descer mais.',
];

export const PLATES_ON_BLOCKS: Translated = [
    'Rest the plates on blocks, with the bar a little below your knees.',
    'Apoya los discos sobre bloques, con la barra un poco por debajo de las rodillas.',
    'Apoie as anilhas sobre blocos, com a barra um pouco abaixo dos joelhos.',
];

export const SUMO_OVER_BAR: Translated = [
    'Stand very wide with your toes out and your shins close to the bar.',
    'Separa mucho las piernas, con las puntas hacia fuera y las tibias junto a la barra.',
    'Afaste bem as pernas, com as pontas dos pés para fora e as canelas junto à barra.',
];

export const GRIP_INSIDE_LEGS: Translated = [
    'Push your knees out, grip the bar between your legs and lift your chest.',
    'Abre las rodillas, agarra la barra por dentro de las piernas y saca el pecho.',
    'Abra os joelhos, segure a barra por dentro das pernas e estufe o peito.',
];

export const SPREAD_THE_FLOOR: Translated = [
    'Spread the floor with your feet.',
    'Empuja el suelo hacia fuera con los pies.',
    'Empurre o chão para fora com os pés.',
];

export const TAKE_HOLD: Translated = [
    'Send your hips back and bend your knees to take hold, back flat.',
    'Lleva la cadera atrás y flexiona las rodillas para agarrar la carga con la espalda recta.',
    'Leve o quadril para trás e flexione os joelhos para pegar a carga com a coluna reta.',
];

export const BRACE_AND_STAND: Translated = [
    'Brace and push through your feet until you stand tall.',
    'Aprieta el abdomen y empuja con los pies hasta enderezarte.',
    'Contraia o abdômen e empurre com os pés até endireitar o corpo.',
];

export const SAME_PATH_DOWN: Translated = [
    'Go back down along the same path, under control.',
    'Vuelve a bajar por el mismo camino, con control.',
    'Desça pelo mesmo caminho, com controle.',
];

export const SUMO_OVER_KETTLEBELL: Translated = [
    'Stand very wide over a kettlebell, toes turned out.',
    'Separa mucho los pies, con las puntas hacia fuera y una pesa rusa entre ellos.',
    'Afaste bem os pés, com as pontas para fora e um kettlebell entre eles.',
];

export const DUMBBELLS_AT_THIGHS: Translated = [
    'Hold two dumbbells in front of your thighs, palms facing you.',
    'Sujeta dos mancuernas delante de los muslos, con las palmas hacia ti.',
    'Segure dois halteres à frente das coxas, com as palmas voltadas para você.',
];

export const SMITH_AT_THIGHS: Translated = [
    'Unhook the Smith bar at thigh height with an overhand grip.',
    'Libera la barra de la Smith a la altura de los muslos, con agarre prono.',
    'Destrave a barra do Smith na altura das coxas, com pegada pronada.',
];

export const WIDE_BAR_AT_HIPS: Translated = [
    'Hold the bar at the crease of your hips with a very wide grip.',
    'Sujeta la barra en el pliegue de la cadera con un agarre muy ancho.',
    'Segure a barra na dobra do quadril com pegada bem aberta.',
];

export const ON_ONE_LEG: Translated = [
    'Stand on one leg with its knee slightly bent.',
    'Apóyate en una pierna, con la rodilla algo flexionada.',
    'Apoie-se em uma perna, com o joelho levemente flexionado.',
];

export const LONG_SPINE: Translated = [
    'Keep your spine long.',
    'Mantén la columna alargada.',
    'Mantenha a coluna alongada.',
];

export const MOVE_FROM_HIP: Translated = [
    'Move from the hip, not the lower back.',
    'El movimiento nace en la cadera, no en la zona lumbar.',
    'O movimento vem do quadril, não da lombar.',
];
