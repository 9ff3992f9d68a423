export function DevMenu() {
  return null;
}
