export function CrashReports() {
  return null;
}
