export function Housekeeping() {
  return null;
}
