import CRC32 from 'crc-32';

const COLLECTION_BOUNDARY = '}],"';
const BLOCK_LENGTH = 65_536;

// The CRC dominates the cost of a save, and a typical save changes only each collection's last block.
let previousBlockCrcs = new Map<string, string>();

function computeCrc(text: string): string {
  const [unsigned] = Uint32Array.of(CRC32.buf(new TextEncoder().encode(text)));
  return unsigned.toString(16).padStart(8, '0');
}

/** Blocks restart at each collection, so a change in one does not shift the blocks of the next. */
function splitIntoBlocks(json: string): string[] {
  return json
    .split(COLLECTION_BOUNDARY)
    .flatMap(part =>
      Array.from({ length: Math.ceil(part.length / BLOCK_LENGTH) }, (_, index) =>
        part.slice(index * BLOCK_LENGTH, (index + 1) * BLOCK_LENGTH),
      ),
    );
}

/** Returns the CRC-32 of the concatenated CRC-32s of the blocks of `json`, in hexadecimal. */
export function computeChecksum(json: string): string {
  const blocks = splitIntoBlocks(json);
  const crcs = blocks.map(block => previousBlockCrcs.get(block) ?? computeCrc(block));
  previousBlockCrcs = new Map(blocks.map((block, index) => [block, crcs[index]]));
  return computeCrc(crcs.join(''));
}
