import { shiftDay, type Day } from '@/lib/calendar/day';

/** Today and the 29 days before. */
export const REPORT_DAYS = 30;
export const SESSIONS_TO_RANK = 3;
const TOP_WEAKNESSES = 5;

export const reportStart = (today: Day): Day => shiftDay(today, 1 - REPORT_DAYS);

/** Unsure counts in the total. */
export interface Tally {
  wrong: number;
  total: number;
}

export interface TagTally extends Tally {
  key: string;
  name: string;
}

export const wrongRate = ({ wrong, total }: Tally): number => (total === 0 ? 0 : wrong / total);

export const addTallies = (tallies: readonly Tally[]): Tally => ({
  wrong: tallies.reduce((sum, { wrong }) => sum + wrong, 0),
  total: tallies.reduce((sum, { total }) => sum + total, 0),
});

const weakestFirst = (a: TagTally, b: TagTally) =>
  wrongRate(b) - wrongRate(a) || b.total - a.total || (a.key < b.key ? -1 : 1);

/** Every tag lands in exactly one of the three lists. */
export function rankTags<Tag extends TagTally>(tags: readonly Tag[]) {
  const sorted = [...tags].sort(weakestFirst);
  const ranked = sorted.filter(({ total }) => total >= SESSIONS_TO_RANK);
  const weaknesses = ranked.filter(({ wrong }) => wrong > 0).slice(0, TOP_WEAKNESSES);
  return {
    weaknesses,
    others: ranked.slice(weaknesses.length),
    unranked: sorted.filter(({ total }) => total < SESSIONS_TO_RANK),
  };
}

export const percent = (share: number): string => `${Math.round(share * 100)}%`;
