import type { Equipment } from '../../exercises/taxonomy';

/** The things that a name may say it is done with. Each one's term is its name in the taxonomy. */
export const IMPLEMENTS = {
    barbell: 'barbell, bb, barra, langhantel',
    dumbbell: 'dumbbell, dumbell, dumbel, db, mancuerna, macuerna, halter, haltere, kurzhantel',
    kettlebell: 'kettlebell, kettle bell, kb, pesa rusa',
    cable: 'cable, cable machine, pulley, polea, polia, cabo, kabel',
    machine: 'machine, machine plate, selectorized, maquina, aparelho, maschine',
    smith: 'smith, smith machine, maquina smith, multipower, barra guiada',
    band: 'band, banded, resistance band, banda, banda elastica, banda de resistencia, elastico, faixa elastica, goma',
    ezBar: 'ez, ez bar, ezbar, ez curl bar, curl bar, barra z, barra ez, barra w',
    trapBar: 'trap bar, hex bar, barra hexagonal',
    plate: 'plate, disco, anilha',
    suspension: 'suspension trainer, trx',
    rings: 'ring, anilla, argola',
    medicineBall: 'medicine ball, med ball, balon medicinal, bola medicinal',
    stabilityBall: 'stability ball, swiss ball, exercise ball, fitball, bola suica',
    bodyweight: 'bodyweight, body weight, bw, peso corporal, peso do corpo',
} satisfies Partial<Record<Equipment, string>>;

/** Spellings that mean the same in any exercise. The first of each line is their term. */
export const SAME_MEANING = [
    'pullup, pull up',
    'pullupbar, pull up bar',
    'chinup, chin up',
    'pushup, push up, press up',
    'situp, sit up',
    'stepup, step up',
    'muscleup, muscle up',
    'getup, get up',
    'vup, v up',
    'pulldown, pull down',
    'pushdown, push down, pressdown, press down',
    'pullover, pull over',
    'pullthrough, pull through',
    'pullapart, pull apart',
    'facepull, face pull',
    'crossover, cross over',
    'kickback, kick back',
    'rollout, roll out',
    'deadlift, dead lift',
    'deadbug, dead bug',
    'skullcrusher, skull crusher',
    'jackknife, jack knife',
    'woodchop, wood chop, woodchopper, wood chopper',
    'bentover, bent over',
    'isolateral, iso lateral',
    'plateloaded, plate loaded',
    'lowtohigh, low to high, down to up, de abajo hacia arriba, de baixo para cima',
    'hightolow, high to low, up to down, de arriba hacia abajo, de cima para baixo',
    'barrafixa, barra fixa',
    'onearm, one arm, single arm, 1 arm, one armed, one handed, one hand, single hand, un brazo, una mano, um braco, uma mao',
    'oneleg, one leg, single leg, 1 leg, one legged, single legged, una pierna, uma perna',
    'stiffleg, stiff leg, stiff legged',
    'fly, flye, flie',
    'calf, calve',
    'ab, abdominal, abdominal corto',
    'delt, deltoid',
    'abduction, abductor',
    'adduction, adductor',
    'alternating, alternate, alternated, alterno, alterna, alternado, alternada',
    'seated, sitting, sentado, sentada',
    'standing, de pie, em pe, de pe, parado',
    'lying, laying, acostado, acostada, tumbado, tumbada, deitado, deitada',
    'kneeling, de rodilla, arrodillado, ajoelhado, ajoelhada',
    'incline, inclined, inclinado, inclinada',
    'decline, declined, declinado, declinada, declive',
    'close, narrow, cerrado, cerrada, estrecho, fechado, fechada',
    'wide, abierto, abierta, ancho, amplio, aberto, aberta',
    'underhand, supinated, palm up, palma arriba, supinado, supinada, agarre supino',
    'overhand, pronated, palm down, palma abajo, pronado, pronada, agarre prono',
    'neutral, neutro, neutra',
    'rope, cuerda, corda, soga',
    'assisted, asistido, asistida, assistido, assistida',
    'weighted, lastrado, lastrada, con lastre, con peso, com peso, com carga',
    'romano, rumano',
];

/** Words that tell no exercise from another. */
export const FILLER =
    'a, the, with, using, on, in, of, and, grip, exercise, degree, de, del, al, el, la, los, las, en, con, y, agarre, da, do, na, no, em, com, ao, o, e, pegada';

/** Names that often denote a whole session, so they never give a confident match. */
export const GENERIC_NAMES =
    'abs, core, cardio, yoga, pilates, stretching, estiramiento, alongamento';
