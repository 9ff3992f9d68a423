import { useTranslation } from 'react-i18next';

/* Kept out of the app's locale files, which ship. */

const en = {
  title: 'Dev menu',
  notebook: 'Notebook',
  loadSample: 'Load the sample notebook',
  loadSampleDetail: '100 questions with months of history',
  notEmpty: 'The sample fills only an empty notebook. Wipe this one in Settings first.',
  moveDay: 'Move a day forward',
  moveWeek: 'Move a week forward',
  resetDay: 'Return to the real date',
  sharing: 'From another app',
  share: 'Imitate a share',
  shareClosed: 'Share while the app is closed',
  returned: 'Control returned to the app that shared.',
  reminders: 'Scheduled reminders',
  allow: 'Notifications allowed',
  none: 'None scheduled',
};

const ko: typeof en = {
  title: '개발자 메뉴',
  notebook: '노트',
  loadSample: '예제 노트 불러오기',
  loadSampleDetail: '몇 달 치 기록이 담긴 문제 100개',
  notEmpty: '예제는 빈 노트에만 채울 수 있어요. 먼저 설정에서 데이터를 지워 주세요.',
  moveDay: '다음 날로 넘기기',
  moveWeek: '일주일 넘기기',
  resetDay: '실제 날짜로 돌아가기',
  sharing: '다른 앱에서',
  share: '공유 받아 보기',
  shareClosed: '앱이 꺼진 상태에서 공유 받기',
  returned: '공유한 앱으로 돌아갔어요.',
  reminders: '예약된 알림',
  allow: '알림 권한',
  none: '예약된 알림이 없어요',
};

export const useMenuText = () => (useTranslation().i18n.language === 'ko' ? ko : en);
