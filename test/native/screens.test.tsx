// The `pure` entry does not unmount after each test, so that a group of tests shares one launch.
import {
    act,
    cleanup,
    fireEvent,
    render,
    screen,
    waitFor,
    within,
} from '@testing-library/react-native/pure';
import { noop, partition } from 'es-toolkit';
import { Appearance } from 'react-native';
import { seedIfEmpty } from '@dev/seedIfEmpty';
import { MILESTONES } from '@src/core/progress/milestones';
import { listScreens } from '@src/navigation/screens';
import { createApp } from '@src/root/createApp';
import { TodayScreen } from '@src/screens/Today/TodayScreen';
import { aRoutine, aSession } from '../support/records';
import { testDependencies } from '../support/testPhone';

/** With an empty cache, the first render also transforms much of React Native. */
const TEST_TIMEOUT_MS = 300_000;
const WAIT_OPTIONS = { timeout: 30_000 };
const WORKOUT_ROUTES = ['Timer', 'WorkoutPlan'];

const session = aSession({ date: '2026-12-01' });
const routine = aRoutine();
const reminder = { id: 'lunch', moment: 'lunch', time: '13:00', enabled: true };
/** Passed to every route. Add to it when a route requires a new parameter. */
const ROUTE_PARAMS = {
    exerciseId: 'barbell-bench-press',
    routineId: routine.id,
    sessionId: session.id,
    date: '2027-01-06',
    moment: 'lunch',
    milestone: MILESTONES[0],
};

const renderApp = (dependencies) => {
    const App = createApp(dependencies);
    render(<App />);
};

/** Returns the navigation object of the Today screen. */
const launchWithSampleData = async () => {
    const dependencies = testDependencies({ now: Date.now });
    dependencies.notifier.answer = 'undetermined';
    const records = { session: [session], routine: [routine], reminder: [reminder] };
    await seedIfEmpty(await dependencies.openSql(), { sampleDays: 30, records });
    renderApp(dependencies);
    await screen.findByLabelText(`Start ${routine.name}`, {}, WAIT_OPTIONS);
    return screen.UNSAFE_getByType(TodayScreen).props.navigation;
};

/** A browser displays these, but React Native reports an error. */
const findStringsOutsideText = () =>
    screen.root
        .findAll(({ type }) => typeof type === 'string' && type !== 'Text')
        .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

const expectLoadedScreen = async (Screen) => {
    await waitFor(() => {
        const view = within(screen.UNSAFE_getByType(Screen));
        expect(view.queryAllByTestId('loading').length).toBe(0);
        expect(view.queryAllByText("Couldn't load this").length).toBe(0);
        expect(view.queryAllByRole('heading').length).toBeGreaterThan(0);
    }, WAIT_OPTIONS);
    expect(findStringsOutsideText()).toEqual([]);
};

jest.setTimeout(TEST_TIMEOUT_MS);
jest.useFakeTimers({ now: new Date(2027, 0, 7, 10) });
const consoleError = jest.spyOn(console, 'error');

const [workoutRoutes, otherStackRoutes] = partition(listScreens('stack'), ([routeName]) =>
    WORKOUT_ROUTES.includes(routeName),
);
let navigation;

afterEach(() => {
    const errorMessages = consoleError.mock.calls.map(([message]) => String(message));
    consoleError.mockClear();
    expect(errorMessages).toEqual([]);
});

describe('with sample data', () => {
    beforeAll(async () => {
        navigation = await launchWithSampleData();
    });
    afterEach(() => act(async () => navigation.popTo('Home')));
    afterAll(cleanup);

    test.each(otherStackRoutes)('the %s screen renders', async (routeName, getScreen) => {
        await act(async () => navigation.navigate(routeName, ROUTE_PARAMS));
        await expectLoadedScreen(getScreen());
    });

    test.each(listScreens('drawer'))(
        'the %s drawer screen renders',
        async (routeName, getScreen) => {
            await act(async () => navigation.navigate(routeName));
            await expectLoadedScreen(getScreen());
        },
    );

    test('an enabled reminder offers to request the missing permission', async () => {
        await act(async () => navigation.navigate('Reminders'));
        expect(await screen.findByLabelText('Allow', {}, WAIT_OPTIONS)).toBeDefined();
    });

    test('the chosen theme also applies to native views', async () => {
        const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
        await act(async () => navigation.navigate('Settings'));
        await act(async () => fireEvent.press(screen.getByText('Dark')));
        expect(setColorScheme).toHaveBeenLastCalledWith('dark');
    });

    test('a render error replaces only its own screen', async () => {
        consoleError.mockImplementationOnce(noop);
        await act(async () => navigation.navigate('Day', undefined));
        consoleError.mockClear();
        expect(screen.getByText("Couldn't load this")).toBeDefined();
        expect(screen.UNSAFE_getByType(TodayScreen)).toBeDefined();
    });
});

describe('during a workout', () => {
    beforeAll(async () => {
        navigation = await launchWithSampleData();
        fireEvent.press(screen.getByLabelText(`Start ${routine.name}`));
        await screen.findByTestId('phase', {}, WAIT_OPTIONS);
    });
    afterAll(cleanup);

    test.each(workoutRoutes)('the %s screen renders', async (routeName, getScreen) => {
        await act(async () => navigation.navigate(routeName));
        await expectLoadedScreen(getScreen());
    });
});

describe('on a fresh install', () => {
    afterEach(cleanup);

    test('onboarding renders', async () => {
        renderApp(testDependencies());
        expect(await screen.findByLabelText('Continue', {}, WAIT_OPTIONS)).toBeDefined();
    });

    test('a database that fails to open offers a retry', async () => {
        const dependencies = testDependencies();
        jest.spyOn(dependencies, 'openSql').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
        renderApp(dependencies);
        fireEvent.press(await screen.findByLabelText('Try again'));
        expect(await screen.findByLabelText('Continue', {}, WAIT_OPTIONS)).toBeDefined();
    });
});
