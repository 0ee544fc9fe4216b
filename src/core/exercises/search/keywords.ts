import { inLanguage, type Language, type Translated } from '../../language';
import type { ExerciseFacts } from '../exercise';
import type { Equipment, Muscle, MuscleGroup, Pattern } from '../taxonomy';

/** Words that find an exercise by an attribute that its names may omit. */
const KEYWORDS: Partial<Record<MuscleGroup | Muscle | Pattern | Equipment, Translated>> = {
    chest: ['chest, pecs, pectorals', 'pecho', 'peito, peitoral'],
    back: ['back', 'espalda', 'costas'],
    shoulders: ['shoulders, delts', 'hombros', 'ombros'],
    biceps: ['biceps, arms', 'brazos', 'braços'],
    triceps: ['triceps, arms', 'brazos', 'braços'],
    forearms: ['forearms', 'antebrazos', 'antebraços'],
    core: ['core', 'abdomen', 'abdômen'],
    glutes: ['glutes, butt, booty', 'glúteos', 'glúteos, bumbum'],
    quads: ['quads, quadriceps, legs, thighs', 'cuádriceps, piernas, muslos', 'pernas, coxas'],
    hamstrings: [
        'hamstrings, legs',
        'isquiotibiales, isquios, femoral, piernas',
        'posterior de coxa, isquiotibiais, pernas',
    ],
    hips: ['hips', 'cadera', 'quadril, anca'],
    calves: ['calves', 'pantorrillas, gemelos', 'panturrilhas, gémeos'],
    neck: ['neck', 'cuello', 'pescoço'],
    fullBody: ['full body', 'cuerpo completo', 'corpo inteiro'],
    cardio: ['cardio', 'aeróbico', 'aeróbico'],
    traps: ['traps, trapezius', 'trapecio', 'trapézio'],
    frontDelts: ['front delts', 'deltoides anterior', 'deltoide anterior'],
    sideDelts: ['side delts', 'deltoides lateral', 'deltoide lateral'],
    rearDelts: ['rear delts', 'deltoides posterior', 'deltoide posterior'],
    rotatorCuff: ['rotator cuff', 'manguito rotador', 'manguito rotador'],
    lats: ['lats', 'dorsales', 'dorsais'],
    upperBack: ['upper back', 'romboides', 'romboides'],
    lowerBack: ['lower back', 'lumbares', 'lombar'],
    abs: ['abs', 'abdominales', 'abdominais'],
    obliques: ['obliques', 'oblicuos', 'oblíquos'],
    hipFlexors: ['hip flexors, psoas', 'flexores de cadera', 'flexores do quadril'],
    abductors: ['abductors, outer thigh', 'abductores', 'abdutores'],
    adductors: ['adductors, inner thigh, groin', 'aductores', 'adutores'],
    shins: ['shins, tibialis', 'tibiales', 'tibiais'],
    stretch: ['stretch, stretching', 'estiramiento, estirar, elongación', 'alongamento, alongar'],
    mobility: ['mobility, warm up, warmup', 'movilidad, calentamiento', 'mobilidade, aquecimento'],
    olympic: ['olympic weightlifting', 'halterofilia', 'LPO, olímpico'],
    jump: ['jump, plyometrics', 'salto, pliometría', 'salto, pliometria'],
    gymnastics: ['gymnastics, calisthenics', 'gimnasia, calistenia', 'ginástica, calistenia'],
    bodyweight: ['bodyweight', 'peso corporal', 'peso corporal'],
    barbell: ['barbell', 'barra', 'barra'],
    dumbbell: ['dumbbell', 'mancuernas', 'halteres'],
    kettlebell: ['kettlebell', 'pesa rusa', 'kettlebell'],
    cable: ['cable', 'polea', 'polia, cabo, cross'],
    machine: ['machine', 'máquina', 'máquina, aparelho'],
    smith: ['smith', 'multipower', 'smith'],
    band: ['resistance band', 'banda elástica, liga', 'elástico, faixa'],
    ezBar: ['EZ bar, barbell', 'barra Z', 'barra W'],
    trapBar: ['trap bar', 'barra hexagonal', 'barra hexagonal'],
    plate: ['plate', 'disco', 'anilha'],
    suspension: ['TRX', 'TRX', 'TRX'],
    rings: ['rings', 'anillas', 'argolas'],
    pullUpBar: ['bodyweight, calisthenics', 'calistenia', 'calistenia'],
    dipBars: ['bodyweight, calisthenics', 'calistenia', 'calistenia'],
    foamRoller: ['foam roller', 'rodillo', 'rolo'],
    medicineBall: ['medicine ball', 'balón medicinal', 'bola medicinal'],
    stabilityBall: ['stability ball', 'fitball, pelota', 'bola suíça'],
};

const YOGA_FAMILY_IDS: readonly (string | null)[] = ['backbend', 'floor-pose', 'standing-pose'];

/** Returns the keywords of `exercise`, in English and in `language`. */
export const listKeywords = (exercise: ExerciseFacts, language: Language): string[] =>
    [exercise.muscleGroup, ...exercise.mainMuscles, exercise.pattern, ...exercise.equipment]
        .map((attribute) => attribute && KEYWORDS[attribute])
        .filter((keywords) => !!keywords)
        .flatMap((keywords) => [inLanguage(keywords, 'en'), inLanguage(keywords, language)])
        .flatMap((list) => list.split(', '))
        .concat(YOGA_FAMILY_IDS.includes(exercise.familyId) ? ['yoga', 'ioga'] : []);
