import { hasBody, type Endpoint } from '@src/core/backend/endpoint';

/** Calls an endpoint with plain HTTP and checks nothing, so that tests can send anything. */
export const callAt =
    (serverUrl: string, token?: string) =>
    async (endpoint: Endpoint, input: object = {}) => {
        const query = hasBody(endpoint) ? '' : `?${new URLSearchParams({ ...input })}`;
        const response = await fetch(serverUrl + endpoint.path + query, {
            method: endpoint.method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(hasBody(endpoint) && { 'content-type': 'application/json' }),
            },
            body: hasBody(endpoint) ? JSON.stringify(input) : undefined,
        });
        return { status: response.status, body: JSON.parse(await response.text()) };
    };
