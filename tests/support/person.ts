import assert from 'node:assert/strict';
import type { Endpoint } from '@porchlight/common/contracts/endpoint';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { ApiClient } from '../../dev/server/apiClient';
import { openSocket } from './socket';

/** Fails when a reply misses a field of its contract, or carries one that the contract lacks. */
export class CheckedClient extends ApiClient {
  override async attempt(endpoint: Endpoint, parts?: Parameters<ApiClient['attempt']>[1]) {
    const answer = await super.attempt(endpoint, parts);
    if (answer.status < 300 && endpoint.response)
      assert.deepEqual(answer.body, endpoint.response.parse(answer.body));
    return answer;
  }
}

export class Person extends CheckedClient {
  constructor(
    serverUrl: string,
    override readonly token: string,
    readonly id: string,
    readonly name: string,
    readonly email: string,
  ) {
    super(serverUrl, token);
  }

  /** The same person, talking to another server. */
  at(serverUrl: string) {
    return new Person(serverUrl, this.token, this.id, this.name, this.email);
  }

  /** A socket that has heard nothing yet. News of what the test did before may have been on its way. */
  async socket() {
    const socket = await openSocket(this.serverUrl, this.token);
    // Events keep their order, so all of that has passed once this one has come.
    await this.call(meApi.update, { body: {} });
    while (String((await socket.next('changed')).topics) !== 'me,notifications');
    socket.frames.length = 0;
    return socket;
  }

  /** Creates a group that this person owns, and has the friends join it. */
  async gather(name: string, ...friends: Person[]) {
    const group = await this.call(groupsApi.create, { body: { name } });
    for (const friend of friends)
      await friend.call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
    return group;
  }
}
