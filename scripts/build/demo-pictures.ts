import { photoTint } from '@tableside/design';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MENU } from '../../server/src/demo/content/menu';
import { pictureName } from '../../server/src/demo/picture-name';
import type { Target } from './target';

/** Wide, so that both a square tile and a dish's banner can be cut from it with the emoji whole. */
const CANVAS = { width: 840, height: 420, channels: 3 } as const;

const CREDIT = `These pictures are made from Fluent Emoji, Copyright (c) Microsoft Corporation,
under the MIT License: https://github.com/microsoft/fluentui-emoji/blob/main/LICENSE
`;

export const demoPictures: Target = {
  name: 'demo-pictures',
  title: "the demo's pictures",
  inputs: [
    'server/src/demo/content',
    'packages/design/src/colors.ts',
    'scripts/build/demo-pictures.ts',
  ],
  async build(outDir) {
    const { default: sharp } = await import('sharp');
    for (const { emoji, names } of MENU.flatMap(({ dishes }) => dishes)) {
      const name = pictureName(emoji);
      const source = import.meta.resolve(
        `@lobehub/fluent-emoji-3d/assets/${name}`,
      );
      await sharp({ create: { ...CANVAS, background: photoTint(names[0]) } })
        .composite([{ input: fileURLToPath(source) }])
        .webp({ quality: 95 })
        .toFile(join(outDir, name));
    }
    await writeFile(join(outDir, 'CREDITS.txt'), CREDIT);
  },
};
