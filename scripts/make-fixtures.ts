import { mkdir, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { backupOf, exportOf } from '@/dev/backup/journeys';
import { fillSmallNotebook } from '@/dev/backup/small-notebook';
import { createTestApp } from '@/dev/testing/test-app';
import { NO_EDITS } from '@/lib/photos/photo-edits';
import { MIGRATIONS } from '@/services/database/migrate';

/* `npm run db:fixtures` records what this version stores, for every later version to open. */

const SIZE = { width: 320, height: 120 };
const PAGE = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}">
  <rect width="100%" height="100%" fill="white"/>
  <path d="M40 10V100H290M40 100Q190 100 250 15V100" fill="none" stroke="black"/>
</svg>`;

async function main() {
  const folder = `dev/backup/fixtures/schema-${MIGRATIONS.length}`;
  if (!(await mkdir(folder, { recursive: true }))) {
    throw new Error(
      `${folder} exists. Remove it first, and only if that schema was never released.`,
    );
  }

  const app = await createTestApp();
  const file = await sharp(Buffer.from(PAGE)).jpeg().toBuffer();
  const edits = { ...NO_EDITS, cleanUp: true };
  await fillSmallNotebook(app, { ...SIZE, edits, file, thumbnail: file, original: file });

  await writeFile(`${folder}/backup.tar`, await backupOf(app));
  await writeFile(`${folder}/export.json`, `${JSON.stringify(await exportOf(app))}\n`);
  for (const database of app.databases.stored.values()) {
    await writeFile(`${folder}/notebook.db`, database.serialize());
  }
}

void main();
