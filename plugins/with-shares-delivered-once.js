const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/*
 * After ending the app's process, Android recreates the activity with the intent that first
 * started it. expo-share-intent would take that old share for a new one, and would miss a new one
 * that arrives before React is running. Only the activity can tell them apart: in JavaScript a
 * replay looks just like one page that is shared twice on purpose.
 */

const DROP_REPLAY = `\
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (savedInstanceState != null || fromRecents)) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

const RELAUNCH_FOR_EARLY_SHARE = `\
  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    val host = (application as com.facebook.react.ReactApplication).reactHost
    if (intent.type != null && host?.currentReactContext == null) {
      val afresh = android.content.Intent.FLAG_ACTIVITY_NEW_TASK or android.content.Intent.FLAG_ACTIVITY_CLEAR_TASK
      val relaunch = android.content.Intent(intent).setClass(this, javaClass).addFlags(afresh)
      // Android throws on passing on a file: URI, or one that the sender never granted.
      runCatching { startActivity(relaunch) }
    }
  }`;

const ADDITIONS = [
  { tag: 'regrove-drop-replay', anchor: /super\.onCreate\(/, offset: 0, newSrc: DROP_REPLAY },
  {
    tag: 'regrove-early-share',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: RELAUNCH_FOR_EARLY_SHARE,
  },
];

module.exports = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = ADDITIONS.reduce(
      (src, addition) => CodeGenerator.mergeContents({ ...addition, src, comment: '//' }).contents,
      activity.modResults.contents,
    );
    return activity;
  });
