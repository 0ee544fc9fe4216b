import type { Translated } from '@src/core/language';

export const dumbbellsAtSides: Translated = [
    'Hold a dumbbell in each hand at your sides, palms facing in.',
    'Sostén una mancuerna en cada mano a los costados, con las palmas hacia dentro.',
    'Segure um halter em cada mão ao lado do corpo, com as palmas para dentro.',
];

export const dumbbellsPalmsForward: Translated = [
    'Let a dumbbell hang in each hand, palms facing forward.',
    'Sostén una mancuerna en cada mano con los brazos colgando y las palmas al frente.',
    'Segure um halter em cada mão com os braços soltos e as palmas para a frente.',
];

export const dumbbellsOverChest: Translated = [
    'Hold two dumbbells above your chest on straight arms, palms facing each other.',
    'Sostén dos mancuernas sobre el pecho con los brazos extendidos y las palmas enfrentadas.',
    'Segure dois halteres acima do peito com os braços estendidos e as palmas uma de frente para a outra.',
];

export const barAtThighs: Translated = [
    'Hold the bar in front of your thighs with an overhand, shoulder-width grip.',
    'Sostén la barra delante de los muslos con agarre prono al ancho de los hombros.',
    'Segure a barra à frente das coxas com pegada pronada na largura dos ombros.',
];

export const barUnderhand: Translated = [
    'Hold the bar in front of your thighs with an underhand, shoulder-width grip.',
    'Sostén la barra delante de los muslos con agarre supino al ancho de los hombros.',
    'Segure a barra à frente das coxas com pegada supinada na largura dos ombros.',
];

export const smithBenchGrip: Translated = [
    'Grip the Smith bar a little wider than your shoulders and twist it off the hooks.',
    'Toma la barra de la Smith con las manos algo más separadas que los hombros y gírala para liberarla.',
    'Segure a barra do Smith um pouco além da largura dos ombros e gire-a para destravar.',
];

export const oneDumbbellAtSide: Translated = [
    'Hold a dumbbell at your side in your working hand, palm facing in.',
    'Sostén una mancuerna al costado con la mano que trabaja, con la palma hacia dentro.',
    'Segure um halter ao lado do corpo com a mão que trabalha, com a palma para dentro.',
];

export const kettlebellsAtSides: Translated = [
    'Hold a kettlebell by the handle in each hand at your sides.',
    'Sostén una pesa rusa por el asa en cada mano, a los costados.',
    'Segure um kettlebell pela alça em cada mão, ao lado do corpo.',
];

export const dumbbellsAtThighs: Translated = [
    'Hold two dumbbells in front of your thighs, palms facing you.',
    'Sostén dos mancuernas delante de los muslos con las palmas hacia ti.',
    'Segure dois halteres à frente das coxas com as palmas voltadas para você.',
];

export const dumbbellsHanging: Translated = [
    'Let two dumbbells hang below your shoulders, palms facing each other.',
    'Deja colgar dos mancuernas bajo los hombros con las palmas enfrentadas.',
    'Deixe dois halteres penderem abaixo dos ombros, com as palmas uma de frente para a outra.',
];

export const kettlebellByHorns: Translated = [
    'Hold a kettlebell by the sides of its handle in front of your thighs.',
    'Sostén una pesa rusa por los lados del asa delante de los muslos.',
    'Segure um kettlebell pelas laterais da alça, à frente das coxas.',
];

export const plateAtThighs: Translated = [
    'Hold a plate by its edges in front of your thighs.',
    'Sostén un disco por los bordes delante de los muslos.',
    'Segure uma anilha pelas bordas, à frente das coxas.',
];

export const barBehindBack: Translated = [
    'Hold the bar behind your thighs at shoulder width, palms facing back.',
    'Sostén la barra detrás de los muslos al ancho de los hombros, con las palmas hacia atrás.',
    'Segure a barra atrás das coxas na largura dos ombros, com as palmas para trás.',
];

export const smithAtThighs: Translated = [
    'Take the Smith bar overhand at thigh height and twist it off the hooks.',
    'Toma la barra de la Smith con agarre prono a la altura de los muslos y gírala para liberarla.',
    'Segure a barra do Smith com pegada pronada na altura das coxas e gire-a para destravar.',
];

export const ezOverhand: Translated = [
    'Hold an EZ bar overhand on its angled sections.',
    'Sostén una barra Z con agarre prono por los tramos curvos.',
    'Segure uma barra W com pegada pronada nas curvas.',
];

export const ezUnderhand: Translated = [
    'Hold an EZ bar underhand on its outer bends.',
    'Sostén una barra Z con agarre supino por las curvas exteriores.',
    'Segure uma barra W com pegada supinada nas curvas externas.',
];
