import { fastify, type FastifyReply } from 'fastify';
import { createSampleOutput } from '@dev/server/sampleModel';

type Handler = (body, reply: FastifyReply) => unknown;

export const createCompletion = (
    content: string | null,
    { finishReason = 'stop', refusal = null } = {},
) => ({
    object: 'chat.completion',
    choices: [
        { index: 0, finish_reason: finishReason, message: { role: 'assistant', content, refusal } },
    ],
});

export const replyWithSample: Handler = ({ messages, response_format }) => {
    const { content } = messages[1];
    const input = JSON.parse(typeof content === 'string' ? content : content[0].text);
    return createCompletion(
        JSON.stringify(createSampleOutput({ task: response_format.json_schema.name, input })),
    );
};

/** An OpenAI-compatible chat endpoint over real HTTP. By default it gives the sample answers. */
export const startModelHost = async () => {
    const app = fastify({ forceCloseConnections: true, bodyLimit: 4_000_000 });
    const host = {
        baseUrl: '',
        handler: replyWithSample,
        lastRequest: undefined,
        stop: () => app.close(),
    };
    app.post('/v1/chat/completions', async ({ headers, body }, reply) => {
        host.lastRequest = { headers, body };
        return host.handler(body, reply);
    });
    host.baseUrl = `${await app.listen({ host: '127.0.0.1', port: 0 })}/v1`;
    return host;
};
