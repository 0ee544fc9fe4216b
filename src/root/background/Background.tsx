import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useServiceContext } from '@src/data/context';
import { useProfile } from '@src/data/profile';
import { AccountBackground } from './AccountBackground';
import { NutritionBackground } from './NutritionBackground';
import { ProgressBackground } from './ProgressBackground';
import { TransferBackground } from './TransferBackground';
import { useTimeZoneReload } from './useTimeZoneReload';
import { VideosBackground } from './VideosBackground';
import { WorkoutBackground } from './WorkoutBackground';

/** Long enough for Today to be on screen first. */
const PREFETCH_DELAY_MS = 500;

/** Runs the effects that are independent of the current screen. */
export const Background = () => {
    const { packs } = useServiceContext();
    const { language } = useProfile();
    useTimeZoneReload();

    useEffect(() => {
        const timer = setTimeout(() => {
            packs.prefetch(`exercises-${language}`).catch(noop);
            packs.prefetch(`exercise-index-${language}`).catch(noop);
            packs.prefetch(`foods-${language}`).catch(noop);
        }, PREFETCH_DELAY_MS);
        return () => clearTimeout(timer);
    }, [packs, language]);

    return (
        <>
            <AccountBackground />
            <NutritionBackground />
            <ProgressBackground />
            <TransferBackground />
            <VideosBackground />
            <WorkoutBackground />
        </>
    );
};
