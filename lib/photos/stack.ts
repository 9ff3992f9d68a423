import type { Size } from '@/lib/geometry/shapes';

import { PHOTO_LIMITS, scaledBy, shrinkFactor } from './limits';
import { flatSize } from './perspective';
import type { Part } from './picture';

/** The white between two parts, as a fraction of the first one's width. */
const GAP = 0.025;

export interface Slot extends Size {
  part: Part;
  top: number;
}

/**
 * Lays parts one under another. Parts of one photo share a scale, so their print is the same size.
 * Another photo was taken from another distance, so it is scaled to match the first part's width.
 */
export function stackParts(
  parts: readonly Part[],
  side: number = PHOTO_LIMITS.side,
): Size & { slots: Slot[] } {
  const scales = new Map<string, number>();
  const natural: Slot[] = [];
  const whole = { width: 0, height: 0 };
  for (const part of parts) {
    const flat = flatSize(part.corners);
    const leadWidth = natural[0]?.width ?? flat.width;
    const scale = scales.get(part.source.path) ?? leadWidth / flat.width;
    scales.set(part.source.path, scale);
    const top = natural.length === 0 ? 0 : whole.height + leadWidth * GAP;
    natural.push({ part, top, width: flat.width * scale, height: flat.height * scale });
    whole.width = Math.max(whole.width, flat.width * scale);
    whole.height = top + flat.height * scale;
  }

  const fit = shrinkFactor(whole, side);
  return {
    ...scaledBy(whole, fit),
    slots: natural.map((slot) => ({
      ...slot,
      ...scaledBy(slot, fit),
      top: Math.round(slot.top * fit),
    })),
  };
}
