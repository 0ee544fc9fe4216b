import { useEffect } from 'react';
import { pause } from '@src/core/timer/clock';
import { useWorkoutControls } from '@src/data/workout';
import { useNavigator } from '@src/navigation/params';

/** Pauses when the screen is popped. A screen pushed on top of it leaves the clock running. */
export const usePauseOnLeave = (): void => {
    const navigator = useNavigator();
    const { send } = useWorkoutControls();
    useEffect(() => navigator.addListener('beforeRemove', () => send(pause)), [navigator, send]);
};
