import { createHttpBackend } from '@src/adapters/account/httpBackend';
import { aiApi } from '@src/core/ai/endpoints';
import { createBackendService } from '@src/services/account/backend';
import { createWipeService } from '@src/services/account/wipe';
import { createAiAccessService } from '@src/services/ai/access';
import { createCoachService } from '@src/services/ai/coach';
import { startFixedBackend } from '@test/stand-ins/backend';
import { createQuestionnaire } from '@test/support/coach';
import { testPhone } from '@test/support/testPhone';

jest.setTimeout(30_000);

const account = {
    id: '11111111-1111-4111-8111-111111111111',
    email: 'fixed@repique.test',
    plan: 'pro',
    proUntil: null,
};

let backend: Awaited<ReturnType<typeof startFixedBackend>>;
beforeAll(async () => {
    backend = await startFixedBackend();
});
beforeEach(() => backend.setMode('ok'));
afterAll(() => backend.stop());

const startSignedInPhone = async (overrides = {}) => {
    const phone = await testPhone({
        serverUrl: backend.url,
        callBackend: jest.fn(createHttpBackend(backend.url)),
        ...overrides,
    });
    await phone.resolve(createBackendService).keep({ account, token: 'fixed' });
    return phone;
};

const listSentInputs = (phone, endpoint) =>
    phone.callBackend.mock.calls
        .filter(([calledEndpoint]) => calledEndpoint === endpoint)
        .map(([, input]) => input);

describe('the coach service', () => {
    const requestPlan = async (phone) => {
        const coach = phone.resolve(createCoachService);
        await coach.store.persist.rehydrate();
        coach.requestPlan(createQuestionnaire());
        await coach.pollPlan();
        return coach;
    };

    test('repeats an unanswered request, with the same id, after a restart', async () => {
        backend.setMode('serverError');
        const phone = await startSignedInPhone();
        await requestPlan(phone);

        backend.setMode('ok');
        const restartedPhone = await startSignedInPhone({ storage: phone.storage });
        expect(await restartedPhone.resolve(createCoachService).pollPlan()).toBe(1);
        expect(listSentInputs(restartedPhone, aiApi.generatePlan)).toEqual(
            listSentInputs(phone, aiApi.generatePlan),
        );
    });

    test.each(['tooManyRequests', 429, 'notFound', 503] as const)(
        'collects the plan after a poll that failed with %s',
        async (mode) => {
            backend.setMode(mode);
            const coach = await requestPlan(await startSignedInPhone());
            backend.setMode('ok');
            await coach.pollPlan();
            expect(coach.store.getState().plan).toMatchObject({ isSample: true });
        },
    );

    test('reuses the request id when the user retries after a 403', async () => {
        backend.setMode(403);
        const phone = await startSignedInPhone();
        await requestPlan(phone);
        await requestPlan(phone);
        const [firstInput, secondInput] = listSentInputs(phone, aiApi.generatePlan);
        expect(secondInput.requestId).toBe(firstInput.requestId);
    });

    test('keeps the previous plan when a new one fails', async () => {
        const phone = await startSignedInPhone();
        await requestPlan(phone);
        backend.setMode('aiFailed');
        const { store } = await requestPlan(phone);
        expect(store.getState()).toMatchObject({
            request: null,
            failure: { status: 'aiFailed' },
            plan: { isSample: true },
        });
    });

    test('forgets the plan on a wipe', async () => {
        const phone = await startSignedInPhone();
        const { store } = await requestPlan(phone);
        await phone.resolve(createWipeService).wipe();
        expect(store.getState().plan).toBeNull();
    });
});

describe('watching an ad', () => {
    test('redeems nothing when the ad fails', async () => {
        const phone = await startSignedInPhone({
            adGate: { showRewarded: async () => ({ status: 'failed' }) },
        });
        expect(await phone.resolve(createAiAccessService).watchAd('photo')).toBe(false);
        expect(listSentInputs(phone, aiApi.redeemAdTicket)).toEqual([]);
    });

    test('needs no second ad after a redemption that failed', async () => {
        const showRewarded = jest.fn(async () => {
            backend.setMode('serverError');
            return { status: 'granted', proof: 'watched' };
        });
        const { watchAd } = (await startSignedInPhone({ adGate: { showRewarded } })).resolve(
            createAiAccessService,
        );
        await watchAd('photo');
        backend.setMode('ok');
        expect(await watchAd('photo')).toBe(true);
        expect(showRewarded).toHaveBeenCalledTimes(1);
    });
});
