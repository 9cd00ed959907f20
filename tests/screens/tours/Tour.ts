import type { ApiClient } from '../../../dev/server/apiClient';
import type { DemoWorld } from '../../../dev/server/demo/DemoWorld';
import type { Friend } from '../../../dev/server/demo/records';
import type { TestServer } from '../../support/server';
import type { Visitor } from '../Visitor';

export const placesOn = ({ groups, pollIds, postIds }: DemoWorld) => {
  const lake = `groups/${groups.lake.id}`;
  return {
    lake,
    poll: (title = 'Board game night') => `${lake}/polls/${pollIds[title]}`,
    post: (title = 'First light on the ridge') => `${lake}/posts/${postIds[title]}`,
  };
};

interface World extends ReturnType<typeof placesOn> {
  stage: DemoWorld;
  server: TestServer;
  /** A friend on another device. */
  elsewhere(friend: Friend): ApiClient;
}

export type Reach = (app: Visitor, world: World) => Promise<unknown>;

/** One visit to the app. Each scene is reached from the one before it. */
export interface Tour {
  as: Friend | 'signedOut';
  scenes: Record<string, Reach>;
}
