import { useServiceContext } from '../context';

export const useMealPhotos = () => useServiceContext().mealPhotos;
