import { is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as ai from '@/services/database/schema/ai';
import * as drafts from '@/services/database/schema/drafts';
import * as papers from '@/services/database/schema/papers';
import * as questions from '@/services/database/schema/questions';
import * as report from '@/services/database/schema/report';
import * as sessions from '@/services/database/schema/sessions';
import * as settings from '@/services/database/schema/settings';

/** A backup holds every column of every table. A test fails if the database has any other. */
export const TABLES: SQLiteTable[] = [questions, sessions, drafts, papers, ai, report, settings]
  .flatMap((schema): unknown[] => Object.values(schema))
  .filter((value) => is(value, SQLiteTable));
