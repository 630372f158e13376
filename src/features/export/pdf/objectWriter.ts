import { countBase64Bytes } from '../../storage/fileSystem';
import type { AppendChunk } from '../exportFiles';

/** Writes numbered PDF objects sequentially, and the cross-reference table that indexes them. */
export type ObjectWriter = {
  /** Allocates an id for an object that is referenced before it is written. */
  reserveId: () => number;
  /** Buffers an object whose `body` is Latin-1 text, and returns its id. */
  addObject: (body: string, reservedId?: number) => number;
  /** Flushes the buffer, appends `base64` undecoded as a stream object, and returns its id. */
  addBinaryStream: (dictionaryEntries: string, base64: string) => Promise<number>;
  finishFile: (catalogId: number, infoId: number) => Promise<void>;
};

export function createObjectWriter(appendChunk: AppendChunk): ObjectWriter {
  // The comment of high bytes marks the file as binary.
  let buffer = '%PDF-1.4\n%\xe2\xe3\xcf\xd3\n';
  let flushedBytes = 0;
  const offsets: number[] = [];

  function reserveId(): number {
    return offsets.push(0);
  }

  function beginObject(id: number): void {
    offsets[id - 1] = flushedBytes + buffer.length;
    buffer += `${id} 0 obj\n`;
  }

  function addObject(body: string, id = reserveId()): number {
    beginObject(id);
    buffer += `${body}\nendobj\n`;
    return id;
  }

  async function addBinaryStream(dictionaryEntries: string, base64: string): Promise<number> {
    const id = reserveId();
    const byteCount = countBase64Bytes(base64);
    beginObject(id);
    buffer += `<<${dictionaryEntries}/Length ${byteCount}>>\nstream\n`;
    await appendChunk(btoa(buffer));
    await appendChunk(base64);
    flushedBytes += buffer.length + byteCount;
    buffer = '\nendstream\nendobj\n';
    return id;
  }

  function finishFile(catalogId: number, infoId: number): Promise<void> {
    const entryCount = offsets.length + 1;
    const entries = offsets
      .map(offset => `${String(offset).padStart(10, '0')} 00000 n \n`)
      .join('');
    const table = `xref\n0 ${entryCount}\n0000000000 65535 f \n${entries}`;
    const trailer = `trailer\n<</Size ${entryCount}/Root ${catalogId} 0 R/Info ${infoId} 0 R>>\n`;
    return appendChunk(
      btoa(`${buffer}${table}${trailer}startxref\n${flushedBytes + buffer.length}\n%%EOF\n`),
    );
  }

  return { reserveId, addObject, addBinaryStream, finishFile };
}
