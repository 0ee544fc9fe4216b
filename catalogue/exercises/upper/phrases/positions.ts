import type { Translated } from '@src/core/language';

export const lieFlat: Translated = [
    'Lie on a flat bench with your feet planted and your shoulder blades pulled together.',
    'Acuéstate en un banco plano con los pies firmes y los omóplatos juntos.',
    'Deite-se em um banco reto com os pés firmes no chão e as escápulas retraídas.',
];

export const lieIncline: Translated = [
    'Set a bench to 30–45° and lie back with your feet planted.',
    'Ajusta el banco a 30–45° y recuéstate con los pies firmes en el suelo.',
    'Ajuste o banco a 30–45° e recoste-se com os pés firmes no chão.',
];

export const standTall: Translated = [
    'Stand tall with your feet hip-width apart and your abs braced.',
    'Ponte de pie con los pies al ancho de la cadera y el abdomen firme.',
    'Fique em pé com os pés na largura do quadril e o abdômen firme.',
];

export const sitBackSupported: Translated = [
    'Sit on a bench with the backrest upright and your feet planted.',
    'Siéntate en un banco con el respaldo vertical y los pies firmes en el suelo.',
    'Sente-se em um banco com o encosto na vertical e os pés firmes no chão.',
];

export const hingeForward: Translated = [
    'Soften your knees and hinge at the hips until your torso is close to horizontal, back flat.',
    'Flexiona un poco las rodillas e inclínate desde la cadera, con la espalda recta, hasta dejar el torso casi horizontal.',
    'Flexione um pouco os joelhos e incline o tronco a partir do quadril até quase a horizontal, com as costas retas.',
];
