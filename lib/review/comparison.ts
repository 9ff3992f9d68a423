/** The first session and the wanted one, or else the latest. Sessions run oldest first. */
export function openingPair<Session extends { id: string }>(
  [first, ...later]: readonly Session[],
  wantedId?: string,
): [Session | undefined, Session | undefined] {
  return [first, later.find(({ id }) => id === wantedId) ?? later.at(-1)];
}
