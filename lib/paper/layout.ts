import { z } from 'zod';

export const paperLayoutSchema = z.object({
  pageSize: z.enum(['a4', 'letter']),
  columns: z.literal([1, 2]),
  answerSpace: z.enum(['small', 'medium', 'large']),
  withAnswers: z.boolean(),
});

export type PaperLayout = z.infer<typeof paperLayoutSchema>;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

export const defaultLayout = (region?: string | null): PaperLayout => ({
  pageSize: LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4',
  columns: 1,
  answerSpace: 'medium',
  withAnswers: false,
});
