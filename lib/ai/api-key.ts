import { AppError } from '@/lib/errors/app-error';
import { tidyLine } from '@/lib/questions/limits';

/** Google has changed the prefix and length of its keys before, so neither is checked. */
const FITS_A_HEADER = /^[!-~]+$/;

export function tidyApiKey(typed: string): string {
  const key = tidyLine(typed);
  if (!key) throw new AppError('ai.key.required');
  if (!FITS_A_HEADER.test(key)) throw new AppError('ai.key.malformed');
  return key;
}
