import { estimatePhoto } from '@server/ai/estimatePhoto';
import { createHttpModel } from '@server/ai/model/httpModel';
import { modelSettingsSchema } from '@server/ai/model/settings';
import { createCompletion } from '@test/stand-ins/modelHost';
import { createPhotoRequest } from './support';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers().restoreAllMocks());

test('a call that is cancelled during a Retry-After delay frees its concurrency slot', async () => {
    jest.spyOn(globalThis, 'fetch')
        .mockResolvedValueOnce(
            new Response(null, { status: 429, headers: { 'retry-after': '3600' } }),
        )
        .mockResolvedValue(Response.json(createCompletion('{"items":[]}')));
    const model = createHttpModel(
        modelSettingsSchema.parse({
            AI_BASE_URL: 'http://model.test/v1',
            AI_TEXT_MODEL: 'text',
            AI_CONCURRENCY: 1,
        }),
    );
    const callModel = ({ signal }: AbortController) =>
        estimatePhoto({ model, signal }, createPhotoRequest());

    const controller = new AbortController();
    const results = Promise.allSettled([callModel(controller), callModel(new AbortController())]);
    await jest.advanceTimersByTimeAsync(25_000);
    controller.abort();

    expect(await results).toMatchObject([{ status: 'rejected' }, { value: [] }]);
});
