import { Asset } from 'expo-asset';
import exerciseIndexEn from '@assets/packs/exercise-index-en.pack';
import exerciseIndexEs from '@assets/packs/exercise-index-es.pack';
import exerciseIndexPt from '@assets/packs/exercise-index-pt.pack';
import exerciseNames from '@assets/packs/exercise-names.pack';
import exercisesEn from '@assets/packs/exercises-en.pack';
import exercisesEs from '@assets/packs/exercises-es.pack';
import exercisesPt from '@assets/packs/exercises-pt.pack';
import foodsEn from '@assets/packs/foods-en.pack';
import foodsEs from '@assets/packs/foods-es.pack';
import foodsPt from '@assets/packs/foods-pt.pack';
import type { PackName } from '@src/ports/packs';

const MODULES: Record<PackName, number> = {
    'exercise-index-en': exerciseIndexEn,
    'exercise-index-es': exerciseIndexEs,
    'exercise-index-pt': exerciseIndexPt,
    'exercise-names': exerciseNames,
    'exercises-en': exercisesEn,
    'exercises-es': exercisesEs,
    'exercises-pt': exercisesPt,
    'foods-en': foodsEn,
    'foods-es': foodsEs,
    'foods-pt': foodsPt,
};

export const packAsset = (name: PackName): Asset => Asset.fromModule(MODULES[name]);
