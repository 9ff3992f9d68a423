export function ShareListener() {
  return null;
}
