const Papa = require('papaparse');

function parseCsv(buffer) {
  return Papa.parse(buffer.toString(), { header: true, skipEmptyLines: true }).data;
}

/** Reads each page with PDF.js. The text has one line per baseline, with single spaces. */
async function readPdfPages(buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(buffer), stopAtErrors: true }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const text = items
      .map(item => item.str + (item.hasEOL ? '\n' : ''))
      .join('')
      .replace(/ +/g, ' ');
    pages.push({ text, width: page.view[2], height: page.view[3] });
  }
  return pages;
}

module.exports = { parseCsv, readPdfPages };
