import { sql } from 'drizzle-orm';
import type { TestServer } from '../support/server';

/** Groups get their full 40 characters, people their 30, and titles run over two lines. */
export const lengthenNames = ({ db }: TestServer) =>
  db.execute(sql`
    update groups set name = left(name || ' and the Wednesday Wanderers Association', 40);
    update users set display_name = left(display_name || ' Wolfeschlegelsteinhausen-Okonkwo', 30);
    update profiles set nickname = left(nickname || ' Wolfeschlegelsteinhausen-Okonkwo', 30);
    update polls set title = title || ', with everyone who is still in town by then';
  `);
