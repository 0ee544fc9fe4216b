import type { Translated } from '@src/core/language';

export const lieFlat: Translated = [
    'Lie on a flat bench with your feet planted and your shoulder blades pulled together.',
    'Acuéstate en un banco plano con los pies firmes y los omóplatos juntos.',
    'Deite-se em um banco reto com os pés firmes no chão e as escápulas retraídas.',
];

export const lieIncline: Translated = [
    'Lie back on a bench set to 30–45°, with your feet planted.',
    'Recuéstate en un banco inclinado a 30–45°, con los pies firmes en el suelo.',
    'Recoste-se em um banco inclinado a 30–45°, com os pés firmes no chão.',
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

export const lieDecline: Translated = [
    'Hook your legs into a decline bench and lie back with your shoulder blades pulled together.',
    'Fija las piernas en un banco declinado y acuéstate con los omóplatos juntos.',
    'Prenda as pernas em um banco declinado e deite-se com as escápulas retraídas.',
];

export const lieLowIncline: Translated = [
    'Set a bench to about 15° and lie back with your feet planted.',
    'Ajusta el banco a unos 15° y recuéstate con los pies firmes en el suelo.',
    'Ajuste o banco a cerca de 15° e recoste-se com os pés firmes no chão.',
];

export const lieHighIncline: Translated = [
    'Set a bench to about 60° and sit back against it with your feet planted.',
    'Ajusta el banco a unos 60° y siéntate con la espalda apoyada y los pies firmes.',
    'Ajuste o banco a cerca de 60° e sente-se com as costas apoiadas e os pés firmes.',
];

export const lieFeetUp: Translated = [
    'Lie on a flat bench and hold your feet in the air, hips and knees bent.',
    'Acuéstate en un banco plano y mantén los pies en el aire, con la cadera y las rodillas flexionadas.',
    'Deite-se em um banco reto e mantenha os pés no ar, com o quadril e os joelhos flexionados.',
];

export const lieOnFloor: Translated = [
    'Lie on your back on the floor with your knees bent and your feet flat.',
    'Acuéstate boca arriba en el suelo con las rodillas flexionadas y los pies apoyados.',
    'Deite-se de costas no chão com os joelhos flexionados e os pés apoiados.',
];

export const lieOnBall: Translated = [
    'Rest your head and upper back on a stability ball and lift your hips level with your knees.',
    'Apoya la cabeza y la espalda alta en un fitball y eleva la cadera hasta la altura de las rodillas.',
    'Apoie a cabeça e a parte alta das costas na bola suíça e eleve o quadril até a altura dos joelhos.',
];

export const lieChestOnIncline: Translated = [
    'Lie chest down on a bench set to 30–45°, with your toes on the floor.',
    'Apoya el pecho en un banco inclinado a 30–45°, con las puntas de los pies en el suelo.',
    'Apoie o peito em um banco inclinado a 30–45°, com as pontas dos pés no chão.',
];

export const lieProneHigh: Translated = [
    'Lie face down on a flat bench high enough for your arms to hang straight.',
    'Acuéstate boca abajo en un banco plano lo bastante alto para que los brazos cuelguen extendidos.',
    'Deite-se de bruços em um banco reto alto o bastante para os braços penderem estendidos.',
];

export const lieOnSide: Translated = [
    'Lie on your side with your knees bent and your head resting on your bottom arm.',
    'Acuéstate de lado con las rodillas flexionadas y la cabeza apoyada en el brazo de abajo.',
    'Deite-se de lado com os joelhos flexionados e a cabeça apoiada no braço de baixo.',
];

export const sitTall: Translated = [
    'Sit tall on the end of a bench with your feet planted.',
    'Siéntate en el extremo de un banco con la espalda recta y los pies firmes.',
    'Sente-se na ponta de um banco com as costas retas e os pés firmes.',
];

export const sitBentOver: Translated = [
    'Sit on the end of a bench and fold forward until your chest is close to your thighs.',
    'Siéntate en el extremo de un banco e inclínate hasta acercar el pecho a los muslos.',
    'Sente-se na ponta de um banco e incline-se até aproximar o peito das coxas.',
];

export const sitOnFloor: Translated = [
    'Sit tall on the floor with your legs straight out in front of you.',
    'Siéntate en el suelo con la espalda recta y las piernas extendidas al frente.',
    'Sente-se no chão com as costas retas e as pernas estendidas à frente.',
];

export const sitOnBall: Translated = [
    'Sit tall on a stability ball with your feet planted wide.',
    'Siéntate en un fitball con la espalda recta y los pies separados y firmes.',
    'Sente-se na bola suíça com as costas retas e os pés afastados e firmes.',
];

export const halfKneel: Translated = [
    'Kneel on the knee of the working side, with the other foot flat in front.',
    'Apoya en el suelo la rodilla del lado que trabaja y coloca el otro pie delante.',
    'Apoie no chão o joelho do lado que trabalha e coloque o outro pé à frente.',
];

export const kneelTall: Translated = [
    'Kneel on both knees with your torso upright and your glutes tight.',
    'Arrodíllate con el torso erguido y los glúteos apretados.',
    'Ajoelhe-se com o tronco ereto e os glúteos contraídos.',
];

export const handOnBench: Translated = [
    'Stagger your feet, hinge forward with a flat back and rest one hand on a bench.',
    'Adelanta un pie, inclínate con la espalda recta y apoya una mano en un banco.',
    'Coloque um pé à frente, incline-se com as costas retas e apoie uma mão em um banco.',
];
