export function CaptureResume() {
  return null;
}
