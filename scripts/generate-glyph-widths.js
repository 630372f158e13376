// Extracts Inter's advance widths, which the PDF layout uses to wrap text.
const fs = require('node:fs');
const fontkit = require('fontkit');

const OUTPUT_PATH = 'src/features/export/pdf/glyphWidths.generated.json';
const PRIVATE_USE_START = 0xe000;

/** Returns runs of consecutive code points, each as [firstCodePoint, ...widthsPerThousandEm]. */
function extractWidthRuns(fontName) {
  const font = fontkit.openSync(`assets/fonts/${fontName}.ttf`);
  const codePoints = font.characterSet.filter(
    codePoint => codePoint >= 32 && codePoint < PRIVATE_USE_START,
  );
  const runs = [];
  codePoints.forEach((codePoint, index) => {
    if (codePoints[index - 1] !== codePoint - 1) {
      runs.push([codePoint]);
    }
    const { advanceWidth } = font.glyphForCodePoint(codePoint);
    runs.at(-1).push(Math.ceil((advanceWidth * 1000) / font.unitsPerEm));
  });
  return runs;
}

const widthRuns = {
  regular: extractWidthRuns('Inter-Regular'),
  medium: extractWidthRuns('Inter-Medium'),
  semibold: extractWidthRuns('Inter-SemiBold'),
  bold: extractWidthRuns('Inter-Bold'),
};
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(widthRuns)}\n`);
