import { pathOf, type Endpoint, type Input, type Reply } from '@porchlight/common/contracts/endpoint';
import axios from 'axios';

const baseURL = process.env.TEST_SERVER_URL;

/** Calls one of the routes that serverProcess.ts adds. */
export const askServer = async (route: string, body: object = {}) =>
  (await axios.post(`/test/${route}`, body, { baseURL })).data;

export function clientOf({ id, token }: { id: string; token: string }) {
  const http = axios.create({ baseURL, headers: { authorization: `Bearer ${token}` } });
  async function call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Reply<E>> {
    const { params, query, body = endpoint.method === 'GET' ? undefined : {} } = (input ?? {}) as any;
    return (await http({ method: endpoint.method, url: pathOf(endpoint, params), params: query, data: body }))
      .data;
  }
  return { id, token, call };
}

/** A new account on the real test server. */
export const signUp = async (name: string, fields: object = {}) =>
  clientOf(await askServer('people', { name, ...fields }));
