import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { noop } from 'es-toolkit';
import { loadAsync } from 'expo-font';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { preferredLanguage, type Region } from '@src/core/region';
import { localDateOf } from '@src/core/time/localDate';
import { profileQuery } from '@src/data/profile';
import { createQueryClient } from '@src/data/queryClient';
import { createRoutinesQuery } from '@src/data/routines';
import { createCompletedQuery, createStreakQuery } from '@src/data/training';
import { openDatabase } from '@src/db/database';
import { translatorFor } from '@src/i18n/translator';
import type { Dependencies } from '@src/ports/dependencies';
import { createServiceContext } from '@src/services/context';
import { createWorkoutRunner } from '@src/services/workout/runner';
import { createSettingsStore } from '@src/state/settings';
import { WORDMARK_FONT } from '@src/theme/metrics';

/** Runs while the database opens. The profile's language is usually the phone's. */
const preloadInterface = async (region: Region) => {
    // A font that fails to load must not block access to the data.
    await loadAsync({ ...Ionicons.font, [WORDMARK_FONT]: BricolageGrotesque_800ExtraBold }).catch(
        noop,
    );
    translatorFor(preferredLanguage(region));
};

/** Everything that the splash screen waits for. */
export const startUp = async (dependencies: Dependencies) => {
    const [database] = await Promise.all([
        dependencies.openSql().then(openDatabase),
        preloadInterface(dependencies.device.region),
    ]);
    const context = createServiceContext(dependencies, database);
    const profile = profileQuery(context);
    const queryClient = createQueryClient(context, (retry) => {
        const { t } = translatorFor(queryClient.getQueryData(profile.queryKey)?.language ?? 'en');
        showToast(t('common.saveFailed'), {
            isError: true,
            action: { label: t('common.retry'), onPress: retry },
        });
    });

    const today = localDateOf(context.now());
    await Promise.all([
        queryClient.query(profile),
        // Lets the first frame show Start. Today reports a failed query itself.
        Promise.allSettled([
            queryClient.query(createRoutinesQuery(context)),
            queryClient.query(createCompletedQuery(context, today)),
            queryClient.query(createStreakQuery(context, today)),
        ]),
        context.resolve(createSettingsStore).persist.rehydrate(),
        context.resolve(createWorkoutRunner).restore(),
    ]);
    return { context, queryClient };
};

export type Started = Awaited<ReturnType<typeof startUp>>;
