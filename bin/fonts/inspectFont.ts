// Prints a JSON report of the font file given as the argument. The font tests run this in a
// child process, because fontkit is an ES module that Jest does not load.
import { readFileSync } from 'node:fs';

import { create } from 'fontkit';

interface FontReport {
  characters: string;
  tabularDigitWidths: number[];
}

function inspectFont(filePath: string): FontReport {
  const font = create(readFileSync(filePath));
  if ('fonts' in font) throw new TypeError(`filePath must not be a font collection: ${filePath}`);
  return {
    characters: String.fromCodePoint(...font.characterSet),
    tabularDigitWidths: font
      .layout('0123456789', ['tnum'])
      .glyphs.map((glyph) => glyph.advanceWidth),
  };
}

console.log(JSON.stringify(inspectFont(process.argv[2] ?? '')));
