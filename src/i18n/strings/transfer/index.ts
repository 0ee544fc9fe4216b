import { defineStrings } from '../../defineStrings';
import { answer, app, log, names, question, skipped } from './movingIn';
import { adopt, refusal, restore, start } from './receiving';
import { backup, password, share } from './sending';

export const transfer = defineStrings({
    password,
    share,
    backup,
    start,
    refusal,
    adopt,
    restore,
    app,
    question,
    answer,
    skipped,
    log,
    names,
    yourData: ['Your data', 'Tus datos', 'Seus dados'],
    includeVideos: ['Include my videos', 'Incluir mis videos', 'Incluir meus vídeos'],
    shareFailed: [
        "Couldn't open the share sheet",
        'No se pudo abrir el menú de compartir',
        'Não foi possível abrir o compartilhamento',
    ],
    exercises_one: ['1 exercise', '1 ejercicio', '1 exercício'],
    exercises_other: ['{{count}} exercises', '{{count}} ejercicios', '{{count}} exercícios'],
    videos_one: ['1 video', '1 video', '1 vídeo'],
    videos_other: ['{{count}} videos', '{{count}} videos', '{{count}} vídeos'],
    kind: {
        routine: ['Routines', 'Rutinas', 'Rotinas'],
        session: ['Workouts', 'Entrenamientos', 'Treinos'],
        customExercise: ['Custom exercises', 'Ejercicios propios', 'Exercícios próprios'],
        foodEntry: ['Food entries', 'Registros de comida', 'Registros de refeição'],
        recipe: ['Recipes', 'Recetas', 'Receitas'],
        mealPlan: ['Meal plans', 'Planes de comidas', 'Planos alimentares'],
        weightLog: ['Weigh-ins', 'Pesajes', 'Pesagens'],
        video: ['Videos', 'Videos', 'Vídeos'],
    },
});
