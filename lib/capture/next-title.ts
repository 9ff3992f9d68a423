import { codePointCount, LIMITS } from '@/lib/questions/limits';

const ANY_NUMBER = /[0-9０-９]+/g;
/** "Q7", "No. 7", "#7", "문제 7", "7번", "7题": more likely the question's than a year after it. */
const QUESTION_NUMBER =
  /(?<=(?:\b(?:q|no|question|problem)|[#問]|문제)\.? ?)[0-9０-９]+|[0-9０-９]+(?= ?[번题題])/gi;

function countOn(digits: string): string {
  const plain = digits.normalize('NFKC');
  const next = String(BigInt(plain) + 1n).padStart(digits.length, '0');
  if (plain === digits) return next;
  return next.replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(Number(digit)));
}

/** The likely title of the question after this one: "Mock 3 Q7" gives "Mock 3 Q8". */
export function nextTitle(title: string): string {
  const last = (pattern: RegExp) => [...title.matchAll(pattern)].at(-1);
  const found = last(QUESTION_NUMBER) ?? last(ANY_NUMBER);
  const next = found
    ? title.slice(0, found.index) + countOn(found[0]) + title.slice(found.index + found[0].length)
    : `${title} 2`;
  return codePointCount(next) > LIMITS.title ? title : next;
}
