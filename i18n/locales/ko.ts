import common from './ko/common.json';
import library from './ko/library.json';
import question from './ko/question.json';
import settings from './ko/settings.json';
import capture from './ko/capture.json';
import details from './ko/details.json';
import retouch from './ko/retouch.json';
import ink from './ko/ink.json';
import review from './ko/review.json';
import history from './ko/history.json';
import today from './ko/today.json';
import report from './ko/report.json';
import forest from './ko/forest.json';
import exam from './ko/exam.json';
import ai from './ko/ai.json';
import paper from './ko/paper.json';
import text from './ko/text.json';
import reminders from './ko/reminders.json';
import share from './ko/share.json';
import backup from './ko/backup.json';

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
