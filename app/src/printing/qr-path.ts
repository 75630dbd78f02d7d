import { toQR } from 'toqr';

/** The blank border that the QR standard asks for, in modules. */
const QUIET_ZONE = 4;

/** A QR code as an SVG path, for screen and paper alike. */
export function qrPath(text: string): { viewBox: string; path: string } {
  const modules = toQR(text);
  const side = Math.sqrt(modules.length);
  const squares = Array.from(modules, (dark, at) =>
    dark ? `M${at % side} ${Math.floor(at / side)}h1v1h-1z` : '',
  );
  const framed = side + 2 * QUIET_ZONE;
  return {
    viewBox: `${-QUIET_ZONE} ${-QUIET_ZONE} ${framed} ${framed}`,
    path: squares.join(''),
  };
}
