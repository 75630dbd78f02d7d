export function SoundToggle() {
  return null;
}
