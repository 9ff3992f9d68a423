import common from './en/common.json';
import library from './en/library.json';
import question from './en/question.json';
import settings from './en/settings.json';
import capture from './en/capture.json';
import details from './en/details.json';
import retouch from './en/retouch.json';
import ink from './en/ink.json';
import review from './en/review.json';
import history from './en/history.json';
import today from './en/today.json';
import report from './en/report.json';
import forest from './en/forest.json';
import exam from './en/exam.json';
import ai from './en/ai.json';
import paper from './en/paper.json';
import text from './en/text.json';
import reminders from './en/reminders.json';
import share from './en/share.json';
import backup from './en/backup.json';

export default {
  common,
  library,
  question,
  settings,
  capture,
  details,
  retouch,
  ink,
  review,
  history,
  today,
  report,
  forest,
  exam,
  ai,
  paper,
  text,
  reminders,
  share,
  backup,
};
