import type { AppendChunk } from '../exportFiles';
import type { Report, ReportPage } from './layoutReport';
import { createObjectWriter, type ObjectWriter } from './objectWriter';
import { readJpegHeader } from './readJpegHeader';
import { buildStreamObject, createTextLayer, encodeUtf16Hex } from './textLayer';

export const CAPTURE_DPI = 150;
export const CAPTURE_JPEG_QUALITY = 0.7;
export const ESTIMATED_PAGE_BYTES = 120_000;

/** Displays `page` and resolves to its image as a base64 JPEG. A rejection aborts the export. */
export type CapturePage = (page: ReportPage, pageIndex: number) => Promise<string>;

function addJpegImage(writer: ObjectWriter, base64: string): Promise<number> {
  const { width, height, componentCount } = readJpegHeader(base64);
  const colorSpace = componentCount === 1 ? 'DeviceGray' : 'DeviceRGB';
  return writer.addBinaryStream(
    `/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/${colorSpace}/BitsPerComponent 8/Filter/DCTDecode`,
    base64,
  );
}

/** Captures and appends one page at a time, so memory use does not grow with the page count. */
export async function writePdf(
  report: Report,
  capturePage: CapturePage,
  appendChunk: AppendChunk,
): Promise<void> {
  const writer = createObjectWriter(appendChunk);
  const textLayer = createTextLayer();
  const pageTreeId = writer.reserveId();
  const fontsId = writer.reserveId();
  const pageIds: number[] = [];

  for (let pageIndex = 0; pageIndex < report.pageCount; pageIndex += 1) {
    const page = report.buildPage(pageIndex);
    const imageId = await addJpegImage(writer, await capturePage(page, pageIndex));
    const content = `q ${page.width} 0 0 ${page.height} 0 0 cm/Image Do Q\n${textLayer.encodePageText(page)}`;
    const contentId = writer.addObject(buildStreamObject(content));
    pageIds.push(
      writer.addObject(
        `<</Type/Page/Parent ${pageTreeId} 0 R/MediaBox[0 0 ${page.width} ${page.height}]` +
          `/Resources<</XObject<</Image ${imageId} 0 R>>/Font ${fontsId} 0 R>>/Contents ${contentId} 0 R>>`,
      ),
    );
  }

  const pageReferences = pageIds.map(id => `${id} 0 R`).join(' ');
  writer.addObject(textLayer.addFonts(writer.addObject), fontsId);
  writer.addObject(`<</Type/Pages/Count ${pageIds.length}/Kids[${pageReferences}]>>`, pageTreeId);
  await writer.finishFile(
    writer.addObject(`<</Type/Catalog/Pages ${pageTreeId} 0 R/Lang(en)>>`),
    writer.addObject(`<</Title<feff${encodeUtf16Hex(report.title)}>>>`),
  );
}
