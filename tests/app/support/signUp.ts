import { pathOf, type Endpoint, type Input, type Reply } from '@porchlight/common/contracts/endpoint';
import axios from 'axios';

const baseURL = process.env.TEST_SERVER_URL;

/** A new account on the real test server. `http` reaches routes that take files. */
export async function signUp(name: string, fields: object = {}) {
  const { id, token, email } = (await axios.post('/test/people', { name, ...fields }, { baseURL })).data;
  const http = axios.create({ baseURL, headers: { authorization: `Bearer ${token}` } });
  async function call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Reply<E>> {
    const { params, query, body = endpoint.method === 'GET' ? undefined : {} } = (input ?? {}) as any;
    return (await http({ method: endpoint.method, url: pathOf(endpoint, params), params: query, data: body }))
      .data;
  }
  return { id: id as string, token: token as string, email: email as string, name, http, call };
}
