/** Rejects while the server is out of reach: the browser would put its own error page in the app's place. */
export async function reloadApp(): Promise<void> {
  await fetch('/health');
  location.reload();
}
