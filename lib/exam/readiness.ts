/**
 * New: never reviewed. Secure: in this box or a higher one, last marked Correct, and not chronic.
 * Shaky: every other question.
 */
export const SECURE_BOX = 3;

export const STANDINGS = ['secure', 'shaky', 'new'] as const;
type Standing = (typeof STANDINGS)[number];

export interface ScopeReadiness extends Record<Standing, number> {
  scope: string;
  total: number;
}

/** The scope with the smallest secure share comes first. */
export const leastReadyFirst = (a: ScopeReadiness, b: ScopeReadiness): number =>
  a.secure / a.total - b.secure / b.total || b.total - a.total;
