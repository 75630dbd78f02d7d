export function GuestSignIn() {
  return null;
}
