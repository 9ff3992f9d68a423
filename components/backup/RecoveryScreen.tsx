export function RecoveryScreen(_: { error: unknown }) {
  return null;
}
