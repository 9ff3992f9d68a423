import { colors } from '@/constants/theme';

const NOTICES = {
  otherTab: {
    en: 'Regrove is already open in another tab. Close that one to carry on here.',
    ko: 'Regrove가 이미 다른 탭에서 열려 있어요. 그 탭을 닫으면 여기서 이어져요.',
  },
  sample: { en: 'Filling the sample notebook…', ko: '예제 노트를 채우는 중…' },
};

/** Shows a line of text before the app has started. Call the result to take it away. */
export function showNotice(notice: keyof typeof NOTICES): () => void {
  const line = document.createElement('p');
  line.role = 'status';
  line.textContent = NOTICES[notice][navigator.language.startsWith('ko') ? 'ko' : 'en'];
  line.style.cssText = `position: fixed; inset: 45% 24px; text-align: center;
    font: 17px system-ui; color: ${colors.text}`;
  document.body.append(line);
  return () => line.remove();
}
