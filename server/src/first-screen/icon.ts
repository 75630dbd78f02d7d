import type { IconNode } from 'lucide';
import { html, type Html } from '@tableside/core/html';

/** One of the app's icons as inline SVG. Its colour and stroke come from the style sheet. */
export function icon(node: IconNode, size: number): Html {
  const shapes = node.map(([tag, attributes]) => {
    const pairs = Object.entries(attributes).map(
      ([name, value]) => html` ${name}="${value}"`,
    );
    return html`<${tag}${pairs} />`;
  });
  return html`<svg
    width="${size}"
    height="${size}"
    viewBox="0 0 24 24"
    aria-hidden="true"
  >
    ${shapes}
  </svg>`;
}
