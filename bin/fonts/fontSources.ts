import path from 'node:path';

import { ASSET_DIRECTORY, ROOT_DIRECTORY } from '../paths';

const OUTFIT_PACKAGE = path.join(ROOT_DIRECTORY, 'node_modules/@expo-google-fonts/outfit');
const SERIF_PACKAGE = path.join(ROOT_DIRECTORY, 'node_modules/@expo-google-fonts/noto-serif-jp');

export const FONT_DIRECTORY = path.join(ASSET_DIRECTORY, 'fonts');

export const SERIF_SOURCE_PATH = path.join(SERIF_PACKAGE, '400Regular/NotoSerifJP_400Regular.ttf');
export const SERIF_OUTPUT_PATH = path.join(FONT_DIRECTORY, 'NotoSerifJP-Regular.ttf');

/** The source path of each file that is copied unchanged, by its name in FONT_DIRECTORY. */
export const COPIED_FILES = {
  'Outfit-ExtraLight.ttf': path.join(OUTFIT_PACKAGE, '200ExtraLight/Outfit_200ExtraLight.ttf'),
  'Outfit-Light.ttf': path.join(OUTFIT_PACKAGE, '300Light/Outfit_300Light.ttf'),
  'Outfit-Regular.ttf': path.join(OUTFIT_PACKAGE, '400Regular/Outfit_400Regular.ttf'),
  'Outfit-OFL.txt': path.join(OUTFIT_PACKAGE, 'LICENSE_FONT'),
  'NotoSerifJP-OFL.txt': path.join(SERIF_PACKAGE, 'LICENSE_FONT'),
};
