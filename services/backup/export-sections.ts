import { eq, getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { PhotoRole } from '@/lib/questions/kinds';
import { aiResults } from '@/services/database/schema/ai';
import { paperItems, papers } from '@/services/database/schema/papers';
import { photos, questions, questionTexts } from '@/services/database/schema/questions';
import { sessionInk, sessions, studyDays } from '@/services/database/schema/sessions';
import { tagNames } from '@/services/questions/read-question';

import { jsonObject, storedValue, type Fields, type RowSource } from './json-rows';

function readableValue(key: string, column: SQLiteColumn): SQLWrapper {
  if (column.dataType === 'boolean') return sql`json(iif(${column}, 'true', 'false'))`;
  if (column.dataType === 'number' && key.endsWith('At')) {
    return sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${column} / 1000.0, 'unixepoch')`;
  }
  return storedValue(column);
}

/** Every column but the one that ties the table to the record that it is part of. */
const fieldsOf = (table: SQLiteTable, link?: SQLiteColumn): Fields =>
  Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => column !== link)
      .map(([key, column]) => [key, readableValue(key, column)]),
  );

const ofQuestion = eq(photos.questionId, questions.id);

const imageName = (role: PhotoRole) =>
  sql`(select ${photos.file} from ${photos} where ${ofQuestion} and ${photos.role} = ${role})`;

const inPaperOrder = (value: SQLWrapper) => sql`json((
  select '[' || ifnull(group_concat(${value} order by ${paperItems.position}), '') || ']'
  from ${paperItems} where ${paperItems.paperId} = ${papers.id}
))`;

/** The export's lists. A column that is added to one of their tables appears by itself. */
export const EXPORT_SECTIONS: RowSource[] = [
  {
    name: 'questions',
    table: questions,
    joined: { table: questionTexts, on: eq(questionTexts.questionId, questions.id) },
    fields: {
      ...fieldsOf(questions),
      ...fieldsOf(questionTexts, questionTexts.questionId),
      tags: sql`json(${tagNames()})`,
      imageUri: imageName('question'),
      explanationImageUri: imageName('explanation'),
      photos: sql`json((
        select json_group_array(${jsonObject(fieldsOf(photos, photos.questionId))})
        from ${photos} where ${ofQuestion}
      ))`,
    },
  },
  {
    name: 'sessions',
    table: sessions,
    joined: { table: sessionInk, on: eq(sessionInk.sessionId, sessions.id) },
    fields: {
      ...fieldsOf(sessions),
      ...fieldsOf(sessionInk, sessionInk.sessionId),
      strokes: sql`json(ifnull(${sessionInk.strokes}, '[]'))`,
    },
  },
  {
    name: 'papers',
    table: papers,
    fields: {
      ...fieldsOf(papers),
      questionIds: inPaperOrder(sql`json_quote(${paperItems.questionId})`),
      items: inPaperOrder(jsonObject(fieldsOf(paperItems, paperItems.paperId))),
    },
  },
  { name: 'aiResults', table: aiResults, fields: fieldsOf(aiResults) },
  { name: 'studyDays', table: studyDays, fields: fieldsOf(studyDays) },
];
