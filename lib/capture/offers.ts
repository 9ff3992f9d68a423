import { disassemble } from 'es-hangul';

import { tagKey } from '@/lib/questions/tags';

const MOST_OFFERS = 12;

/** By letters, so that 확률 stays on offer while the learner is still at 확ㄹ. */
const letters = (name: string) => disassemble(name.normalize('NFC').trim().toLowerCase());

/** The earlier scopes or tags to offer as chips, given what is typed and what is already chosen. */
export function offers(earlier: readonly string[], typed: string, chosen: readonly string[] = []) {
  const taken = new Set(chosen.map(tagKey));
  const wanted = letters(typed.replace(/^\s*#/, ''));
  return earlier
    .filter((name) => !taken.has(tagKey(name)) && (!wanted || letters(name).includes(wanted)))
    .slice(0, MOST_OFFERS);
}
