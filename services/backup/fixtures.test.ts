import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { backupOf, contentsOf, exportOf, restoredFrom } from '@/dev/backup/journeys';
import { addQuestion, createTestApp, createTestServices } from '@/dev/testing/test-app';
import { MIGRATIONS } from '@/services/database/migrate';
import { getQuestion } from '@/services/questions/read-question';

const FIXTURES = 'dev/backup/fixtures';

test('the current schema has fixtures (npm run db:fixtures)', () => {
  expect(readdirSync(FIXTURES)).toContain(`schema-${MIGRATIONS.length}`);
});

describe.each(readdirSync(FIXTURES))('%s', (folder) => {
  const read = (name) => readFileSync(path.join(FIXTURES, folder, name));
  // Later versions may add fields, and must keep every one of these.
  const { exportedAt: _at, ...records } = JSON.parse(read('export.json'));

  test('its database opens whole', async () => {
    const services = createTestServices();
    services.databases.stored.set('notebook-1.db', new Sqlite(read('notebook.db')));
    expect(await exportOf(await createTestApp(services))).toMatchObject(records);
  });

  test('its backup restores whole', async () => {
    const app = await restoredFrom(read('backup.tar'));
    expect(await exportOf(app)).toMatchObject(records);
    const { rows, images } = await contentsOf(app);
    expect(rows.draft_strokes).toHaveLength(1);
    expect(Object.values(images)).not.toContain(null);
  });
});

test('an older backup goes through the migrations that came after it', async () => {
  const old = await createTestApp();
  const id = await addQuestion(old, { title: 'Old' });
  const backup = await backupOf(old);

  MIGRATIONS.push(`
    alter table questions add stars integer not null default 0;
    update questions set title = title || ', migrated';
  `);
  try {
    expect(await getQuestion(await restoredFrom(backup), id)).toMatchObject({
      title: 'Old, migrated',
    });
  } finally {
    MIGRATIONS.pop();
  }
});
