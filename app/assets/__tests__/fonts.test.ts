import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import {
  FONT_DIRECTORY,
  SERIF_OUTPUT_PATH,
  SERIF_SOURCE_PATH,
} from '../../../bin/fonts/fontSources';
import { listSerifCharacters } from '../../../bin/fonts/serifCharacters';

function inspectFont(filePath) {
  const scriptPath = require.resolve('../../../bin/fonts/inspectFont.ts');
  return JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', scriptPath, filePath]));
}

expect.extend({
  toHaveGlyphs(font, expectedCharacters) {
    const missingCharacters = expectedCharacters.filter(
      (character) => !font.characters.includes(character),
    );
    return {
      pass: missingCharacters.length === 0,
      message: () =>
        `The font has no glyph for "${missingCharacters.join('')}". ` +
        'Run bin/build-fonts and commit the result.',
    };
  },
});

describe('NotoSerifJP-Regular.ttf', () => {
  test('has every character in use that the full font can draw', () => {
    const fullFont = inspectFont(SERIF_SOURCE_PATH);
    const expectedCharacters = listSerifCharacters().filter((character) =>
      fullFont.characters.includes(character),
    );

    expect(inspectFont(SERIF_OUTPUT_PATH)).toHaveGlyphs(expectedCharacters);
  });

  test('is under 1 MB', () => {
    expect(statSync(SERIF_OUTPUT_PATH).size).toBeLessThan(1_000_000);
  });
});

test.each(['Outfit-ExtraLight.ttf', 'Outfit-Light.ttf', 'Outfit-Regular.ttf'])(
  '%s gives every digit one width under the tnum feature',
  (fileName) => {
    const { tabularDigitWidths } = inspectFont(path.join(FONT_DIRECTORY, fileName));

    expect(new Set(tabularDigitWidths).size).toBe(1);
  },
);
