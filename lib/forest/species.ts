import type { Month } from '@/lib/calendar/day';

export type Form = 'conifer' | 'oval' | 'round' | 'spreading' | 'tall';
type Season = 'winter' | 'spring' | 'summer' | 'autumn';

/** January first. */
const SPECIES = [
  { name: 'fir', form: 'conifer', season: 'winter' },
  { name: 'camellia', form: 'round', season: 'winter' },
  { name: 'magnolia', form: 'oval', season: 'spring' },
  { name: 'cherry', form: 'spreading', season: 'spring' },
  { name: 'lilac', form: 'round', season: 'spring' },
  { name: 'poplar', form: 'tall', season: 'summer' },
  { name: 'oak', form: 'spreading', season: 'summer' },
  { name: 'peach', form: 'round', season: 'summer' },
  { name: 'aspen', form: 'tall', season: 'autumn' },
  { name: 'maple', form: 'spreading', season: 'autumn' },
  { name: 'ginkgo', form: 'oval', season: 'autumn' },
  { name: 'spruce', form: 'conifer', season: 'winter' },
] as const satisfies readonly { name: string; form: Form; season: Season }[];

export type Species = (typeof SPECIES)[number];

export const speciesOf = (month: Month): Species =>
  SPECIES[Number(month.slice(5)) - 1] ?? SPECIES[0];
