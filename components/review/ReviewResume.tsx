export function ReviewResume() {
  return null;
}
