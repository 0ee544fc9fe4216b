import { canShowPrompt } from '@src/core/account/prompt';

it.each([
    { isAwaited: true, routeName: 'Timer', hasWorkout: true, expected: false },
    { isAwaited: true, routeName: 'Home', hasWorkout: true, expected: true },
    { isAwaited: true, routeName: 'PhotoEstimate', hasWorkout: false, expected: true },
    { isAwaited: false, routeName: 'Timer', hasWorkout: true, expected: false },
    { isAwaited: false, routeName: 'Home', hasWorkout: true, expected: false },
    { isAwaited: false, routeName: 'RoutineEditor', hasWorkout: false, expected: false },
    { isAwaited: false, routeName: 'Onboarding', hasWorkout: false, expected: false },
    { isAwaited: false, routeName: 'Home', hasWorkout: false, expected: true },
])(
    'returns $expected for isAwaited=$isAwaited on $routeName with hasWorkout=$hasWorkout',
    ({ isAwaited, expected, ...activity }) => {
        expect(canShowPrompt({ screen: 'Paywall', isAwaited }, activity)).toBe(expected);
    },
);
