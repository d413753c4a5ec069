import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ASSET_DIRECTORY } from '../paths';

const IMAGE_DIRECTORY = path.join(ASSET_DIRECTORY, 'images');

const IMAGE_WIDTHS_PX = {
  icon: 1024,
  'adaptive-icon-foreground': 1024,
  'adaptive-icon-background': 1024,
  'adaptive-icon-monochrome': 1024,
  'notification-icon': 96,
  splash: 1024,
};

for (const [name, widthPx] of Object.entries(IMAGE_WIDTHS_PX)) {
  execFileSync(
    'rsvg-convert',
    ['--width', `${widthPx}`, '--output', `${name}.png`, `sources/${name}.svg`],
    { cwd: IMAGE_DIRECTORY, stdio: 'inherit' },
  );
}
