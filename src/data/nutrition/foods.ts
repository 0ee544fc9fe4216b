import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { createFoodLibrary } from '@src/core/nutrition/foodLibrary';
import type { Moment, Portion } from '@src/core/nutrition/records';
import { createFoodLogService } from '@src/services/nutrition/foodLog';
import { createFoodService } from '@src/services/nutrition/foods';
import { useService } from '../context';
import { useToday } from '../device';
import { useProfile } from '../profile';
import { useUndoableMutation } from './undoableMutation';

export const useFoodTable = () => {
    const { language } = useProfile();
    const { getFoodTable } = useService(createFoodService);
    return useQuery({
        queryKey: ['foodTable', language],
        queryFn: () => getFoodTable(language),
        structuralSharing: false,
    });
};

/** The user's own foods, recipes and favourite ids. */
export const useUserFoods = () =>
    useQuery({
        queryKey: ['userFoods'],
        queryFn: useService(createFoodService).getUserFoods,
        meta: { tables: ['ownFoods', 'recipes', 'favouriteFoods'] },
    });

/** Returns a predicate that is true if a portion references one of the user's recipes. */
export const useIsRecipe = () => {
    const recipes = useUserFoods().data?.recipes ?? [];
    return ({ foodId }: Portion) => recipes.some(({ id }) => id === foodId);
};

export const useFoodLibrary = (moment: Moment) => {
    const today = useToday();
    const { listRecentEntries } = useService(createFoodLogService);
    const tableQuery = useFoodTable();
    const userFoodsQuery = useUserFoods();
    const entriesQuery = useQuery({
        queryKey: ['recentFoodEntries', today],
        queryFn: () => listRecentEntries(today),
        structuralSharing: false,
        meta: { tables: ['foodEntries'] },
    });

    // Only the first result is used, so logging a food does not reorder the visible suggestions.
    const [entries, setEntries] = useState(entriesQuery.data);
    if (!entries && entriesQuery.data) setEntries(entriesQuery.data);

    const table = tableQuery.data;
    const userFoods = userFoodsQuery.data;
    const library = useMemo(
        () =>
            table &&
            userFoods &&
            entries &&
            createFoodLibrary(table, { ...userFoods, entries }, moment),
        [table, userFoods, entries, moment],
    );
    const queries = [tableQuery, userFoodsQuery, entriesQuery];
    return {
        data: library,
        isError: queries.some(({ isError }) => isError),
        refetch: () => queries.forEach(({ refetch }) => void refetch()),
    };
};

export const useEditOwnFoods = () =>
    useUndoableMutation(useService(createFoodService).editOwnFoods);
export const useSetFavouriteFood = () =>
    useUndoableMutation(useService(createFoodService).setFavourite);
export const useDeleteRecipe = () =>
    useUndoableMutation(useService(createFoodService).deleteRecipe);
export const useSaveRecipe = () =>
    useMutation({ mutationFn: useService(createFoodService).saveRecipe });
