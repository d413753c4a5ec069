import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { COPIED_FILES, FONT_DIRECTORY, SERIF_OUTPUT_PATH, SERIF_SOURCE_PATH } from './fontSources';
import { listSerifCharacters } from './serifCharacters';

/** The OpenType name records for the licence text and its URL, which subsetting would drop. */
const LICENCE_NAME_IDS = [13, 14];

async function buildFonts(): Promise<void> {
  for (const [fileName, sourcePath] of Object.entries(COPIED_FILES)) {
    copyFileSync(sourcePath, path.join(FONT_DIRECTORY, fileName));
  }

  const characters = listSerifCharacters();
  const subset = await subsetFont(readFileSync(SERIF_SOURCE_PATH), characters.join(''), {
    targetFormat: 'sfnt',
    preserveNameIds: LICENCE_NAME_IDS,
  });
  writeFileSync(SERIF_OUTPUT_PATH, subset);
  console.log(`Serif subset: ${characters.length} characters requested, ${subset.length} bytes`);
}

void buildFonts();
