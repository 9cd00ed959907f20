import { connectDatabase } from '@porchlight/backend/database/connect';
import { preparedRows } from '@porchlight/backend/database/preparedRows';
import { profiles } from '@porchlight/backend/models/groups';
import { users } from '@porchlight/backend/models/users';
import { authorColumns } from '@porchlight/backend/services/authors';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();

test.each(['UTC', 'Asia/Kathmandu', 'America/St_Johns'])(
  'quick reads give what Drizzle gives, with the database in %s',
  async (zone) => {
    for (const fraction of ['000', '500', '050', '123'])
      await server.signUp('Mo', { createdAt: new Date(`2027-03-18T23:59:59.${fraction}Z`) });
    const db = connectDatabase(server.context.settings.DATABASE_URL, server.context.log);
    await db.$client.query(`set time zone '${zone}'`);
    const select = () =>
      db
        .select({ author: authorColumns, createdAt: users.createdAt, until: users.premiumUntil })
        .from(users)
        .leftJoin(profiles, eq(profiles.userId, users.id))
        .orderBy(users.id);

    const rows = await preparedRows('everyone', select)(db).execute({});
    expect(rows).toEqual(JSON.parse(JSON.stringify(await select())));
    await db.$client.end();
  },
);
