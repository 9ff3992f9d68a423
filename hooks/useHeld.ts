import { useState } from 'react';

/** The latest value that was defined, so that a screen keeps its content while it reloads. */
export function useHeld<Value>(value: Value | undefined): Value | undefined {
  const [held, setHeld] = useState(value);
  if (value === undefined) return held;
  if (value !== held) setHeld(value);
  return value;
}
