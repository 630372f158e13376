export type JpegHeader = { width: number; height: number; componentCount: number };

const START_OF_IMAGE = 0xffd8;
// Baseline, extended and progressive frames, which PDF's DCTDecode filter supports.
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

/** Reads a big-endian 16-bit value by decoding only the base64 around it. NaN past the end. */
function readUint16(base64: string, byteOffset: number): number {
  const groupIndex = Math.floor(byteOffset / 3);
  const bytes = atob(base64.slice(groupIndex * 4, groupIndex * 4 + 8));
  return bytes.charCodeAt(byteOffset % 3) * 256 + bytes.charCodeAt((byteOffset % 3) + 1);
}

export function readJpegHeader(base64: string): JpegHeader {
  if (readUint16(base64, 0) !== START_OF_IMAGE) {
    throw new Error('base64 does not start with a JPEG start-of-image marker');
  }
  for (let offset = 2; !Number.isNaN(offset); offset += 2 + readUint16(base64, offset + 2)) {
    if (START_OF_FRAME_MARKERS.includes(readUint16(base64, offset))) {
      return {
        height: readUint16(base64, offset + 5),
        width: readUint16(base64, offset + 7),
        componentCount: readUint16(base64, offset + 8) % 256,
      };
    }
  }
  throw new Error('base64 contains no JPEG start-of-frame marker');
}
