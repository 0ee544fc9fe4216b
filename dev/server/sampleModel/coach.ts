import { mapValues } from 'es-toolkit';
import { composeDishName } from '@server/coach/menus/dishNames';
import { combineFoods } from '@server/coach/menus/dishes';
import type { DishesInput } from '@server/coach/menus/generateDishes';
import type { ExercisesInput } from '@server/coach/training/generateSession';
import { inLanguage, type Translated } from '@src/core/language';

const TIP: Translated = [
    'Start a little easier than you think you need, and keep your technique the same to the end.',
    'Empieza algo más suave de lo que crees necesario y mantén la técnica hasta el final.',
    'Comece um pouco mais leve do que acha necessário e mantenha a técnica até o fim.',
];

export const createSampleExercises = ({ shortlists, language }: ExercisesInput) => ({
    exercises: mapValues(shortlists, ([firstId]) => firstId),
    tip: inLanguage(TIP, language),
});

export const createSampleDishes = ({ meal, shortlists, language }: DishesInput) => ({
    dishes: combineFoods(meal, shortlists, 7).map((keys) => ({
        name: composeDishName(keys, language),
        foods: mapValues(shortlists, (shortlist) => keys.filter((key) => shortlist.includes(key))),
    })),
});
