import notoSerifJpRegular from './NotoSerifJP-Regular.ttf';
import outfitExtraLight from './Outfit-ExtraLight.ttf';
import outfitLight from './Outfit-Light.ttf';
import outfitRegular from './Outfit-Regular.ttf';

/** The asset of each font family, in the form that expo-font loads. bin/build-fonts writes them. */
export const FONT_FILES = {
  'NotoSerifJP-Regular': notoSerifJpRegular,
  'Outfit-ExtraLight': outfitExtraLight,
  'Outfit-Light': outfitLight,
  'Outfit-Regular': outfitRegular,
} satisfies Record<string, number>;
