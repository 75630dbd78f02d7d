export function AlertListener() {
  return null;
}
