import { distance, type Point } from '@/lib/geometry/shapes';

import type { Steer } from './viewport';

/** One thing on the glass: a stylus, a finger or a part of a palm. */
export interface Contact {
  landedAt: number;
  /** It landed well after all the others, so it is not half of a pinch. */
  isLate: boolean;
  /** `idle` lay beside a writing finger and may yet prove a stylus. `palm` lay beside a stylus. */
  role: 'free' | 'idle' | 'palm';
  origin: Point;
  at: Point;
  /** Its latest points, so that a stroke that is recognised late still has its start. */
  trail: Point[];
  /** Where it was when the newest contact landed, and the furthest that it has been from there. */
  anchor: Point;
  drift: number;
}

const TRAIL_LENGTH = 64;

export const newContact = (at: Point, landedAt: number, isLate: boolean): Contact => ({
  landedAt,
  isLate,
  role: 'free',
  origin: at,
  at,
  trail: [at],
  anchor: at,
  drift: 0,
});

export function moveContact(contact: Contact, to: Point): void {
  contact.at = to;
  contact.drift = Math.max(contact.drift, distance(contact.anchor, to));
  if (contact.trail.push(to) > TRAIL_LENGTH) contact.trail.shift();
}

interface Grip {
  centre: Point;
  span: number;
}

/** How one or two fingers hold the page. */
export const gripOf = (first: Pick<Contact, 'at'>, second = first): Grip => ({
  centre: { x: (first.at.x + second.at.x) / 2, y: (first.at.y + second.at.y) / 2 },
  span: distance(first.at, second.at),
});

export const steerBetween = (before: Grip, after: Grip): Steer => ({
  from: before.centre,
  to: after.centre,
  spread: before.span > 0 ? after.span / before.span : 1,
});
