import { CAUSES } from '@/lib/schedule/session';
import { ALL_TAGS } from '@/services/database/schema/report';

/* An event has a day, a result and a cause. It is a session, or a question saved with a cause. */

/** What one event adds to each column. */
const ADDS = [
  ['total', 'result is not null'],
  ['wrong', `result is 'wrong'`],
  ...CAUSES.map((cause) => [cause, `cause is '${cause}'`]),
];
const COLUMNS = ADDS.map(([column]) => column);

const tagsOf = (id: string) =>
  `select tag_key from question_tags where question_id = ${id} union all select '${ALL_TAGS}'`;

/** For a row of each table, every pair of an event and a tag that it is part of. */
const SOURCES = [
  {
    table: 'sessions',
    watched: 'question_id, day, result, cause',
    pairs: (row: string) => `
      (select ${row}.day as day, ${row}.result as result, ${row}.cause as cause),
      (${tagsOf(`${row}.question_id`)})`,
  },
  {
    table: 'questions',
    watched: 'added_on, cause',
    pairs: (row: string) => `
      (select ${row}.added_on as day, null as result, ${row}.cause as cause),
      (${tagsOf(`${row}.id`)})`,
  },
  {
    table: 'question_tags',
    watched: 'question_id, tag_key',
    pairs: (row: string) => `
      (select day, result, cause from sessions where question_id = ${row}.question_id
        union all select added_on, null, cause from questions where id = ${row}.question_id),
      (select ${row}.tag_key as tag_key)`,
  },
];

const count = (pairs: string, sign: '+' | '-') => `
  insert into report_counts (tag_key, day, ${COLUMNS.join()})
  select tag_key, day, ${ADDS.map(([, adds]) => `${sign}(${adds})`).join()}
  from ${pairs} where coalesce(result, cause) is not null
  on conflict do update set ${COLUMNS.map((name) => `${name} = ${name} + excluded.${name}`).join()};`;

/**
 * Keeps `report_counts` true through every write, cascades included. The triggers are temporary
 * and made after migrating, so neither a rebuilt table nor a restored backup is counted twice.
 * A row is taken off before it is deleted, while the rows that cascade from it are still there.
 */
export const REPORT_TRIGGERS = [
  ...SOURCES.map(
    ({ table, watched, pairs }) => `
      create temp trigger if not exists count_new_${table} after insert on main.${table}
      begin ${count(pairs('new'), '+')} end;
      create temp trigger if not exists count_changed_${table}
      after update of ${watched} on main.${table}
      begin ${count(pairs('old'), '-')} ${count(pairs('new'), '+')} end;
      create temp trigger if not exists count_deleted_${table} before delete on main.${table}
      begin ${count(pairs('old'), '-')} end;`,
  ),
  `create temp trigger if not exists drop_empty_counts after update on main.report_counts
    when ${COLUMNS.map((name) => `new.${name} = 0`).join(' and ')}
    begin delete from report_counts where rowid = new.rowid; end;`,
].join('');
