import type { CutPlan } from '@/lib/photos/cut-plan';
import type { Source } from '@/lib/photos/picture';

/** The platform's own decoder, which works off the JavaScript thread and reads every format. */
export interface PhotoCutter {
  /**
   * Turns the photo at `uri` upright, crops it and shrinks it, and returns the result. That is a
   * JPEG if the source is opaque. Otherwise it is a PNG, since JPEG turns transparency black.
   */
  cut(uri: string, source: Source, plan: CutPlan): Promise<Uint8Array>;
}
