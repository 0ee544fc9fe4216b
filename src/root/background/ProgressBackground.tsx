import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import type { Milestone } from '@src/core/progress/milestones';
import { useToday } from '@src/data/device';
import { useMarkCelebrated, usePendingMilestone } from '@src/data/progress/streaks';
import { useWorkoutState } from '@src/data/workout';
import { getTopRouteName } from './getTopRouteName';

/** The stack routes that a celebration may cover. None of them is the timer or a form. */
const INTERRUPTIBLE_ROUTES = ['Home', 'Summary', 'Workout', 'Day'];

/** Opens the pending milestone once no workout is running or paused, and the route allows it. */
export const ProgressBackground = () => {
    const navigation = use(NavigationContainerRefContext);
    const today = useToday();
    const milestone = usePendingMilestone().data;
    const { mutate: markCelebrated } = useMarkCelebrated();
    const hasWorkout = useWorkoutState(({ workout }) => workout !== null);
    // `milestone` stays pending until `markCelebrated` commits, and must not open twice meanwhile.
    const openedMilestone = useRef<Milestone>(null);

    useEffect(() => {
        if (!milestone) openedMilestone.current = null;
        if (!milestone || !navigation || hasWorkout) return;
        const openMilestone = () => {
            const routeName = getTopRouteName(navigation) ?? '';
            if (openedMilestone.current === milestone || !INTERRUPTIBLE_ROUTES.includes(routeName))
                return;
            openedMilestone.current = milestone;
            navigation.navigate('Milestone', { milestone, date: today });
            markCelebrated(milestone.id);
        };
        openMilestone();
        return navigation.addListener('state', openMilestone);
    }, [milestone, navigation, hasWorkout, today, markCelebrated]);

    return null;
};
