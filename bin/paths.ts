import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/assets');
export const LOCALE_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/i18n/locales');
export const SOUND_DIRECTORY = path.join(ASSET_DIRECTORY, 'sounds');
