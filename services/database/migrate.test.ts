import Sqlite from 'better-sqlite3';

import { connectTo } from '@/dev/testing/memory-databases';

import { migrate } from './migrate';

const FIRST = `
  create table parents (id integer primary key);
  create table children (parent_id integer references parents on delete cascade);
  insert into parents values (1);
  insert into children values (1), (1);
`;

/** How drizzle-kit changes a column. */
const REBUILD = `
  PRAGMA foreign_keys=OFF;
  create table __new_parents (id integer primary key, name text);
  insert into __new_parents (id) select id from parents;
  drop table parents;
  alter table __new_parents rename to parents;
  PRAGMA foreign_keys=ON;
`;

let database;
let connection;

beforeEach(async () => {
  database = new Sqlite(':memory:');
  connection = connectTo(database);
  await migrate(connection, [FIRST]);
});

const children = () => database.prepare('select count(*) from children').pluck().get();

test('rebuilding a table keeps its children, and deletes cascade afterwards', async () => {
  await migrate(connection, [FIRST, REBUILD]);
  expect(children()).toBe(2);
  database.exec('delete from parents');
  expect(children()).toBe(0);
});

test.each([
  [
    'a migration fails halfway',
    [FIRST, `${REBUILD} select missing from parents;`],
    'no such column',
  ],
  ['a migration would orphan rows', [FIRST, 'delete from parents'], 'orphan'],
  ['it is newer than the app', [], 'common.errors.newerNotebook'],
])('the database is unchanged when %s', async (_when, scripts, reason) => {
  const before = database.serialize();
  expect(await migrate(connection, scripts).catch(String)).toContain(reason);
  expect(database.serialize().equals(before)).toBe(true);
});
