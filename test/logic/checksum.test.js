import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { createSampleRecords } from '../../dev/sampleRecords';
import { computeChecksum } from '../../src/features/storage/checksum';
import { NOW } from '../support/builders';

const MULTI_BLOCK_JSON = JSON.stringify(createSampleRecords({ yearCount: 2, now: NOW }));

/** The algorithm of docs/data-format.md, without a cache. Stored files depend on it. */
function computeReferenceChecksum(json) {
  const computeCrc = text => crc32(text).toString(16).padStart(8, '0');
  const blocks = json.split('}],"').flatMap(part => part.match(/.{1,65536}/g));
  return computeCrc(blocks.map(computeCrc).join(''));
}

test('the checksum follows the documented algorithm', () => {
  expect(computeChecksum(MULTI_BLOCK_JSON)).toBe(computeReferenceChecksum(MULTI_BLOCK_JSON));
});

test('cached blocks never hide a changed character', () => {
  fc.assert(
    fc.property(fc.noBias(fc.nat(MULTI_BLOCK_JSON.length - 1)), offset => {
      const changedJson = `${MULTI_BLOCK_JSON.slice(0, offset)}#${MULTI_BLOCK_JSON.slice(offset + 1)}`;
      const originalChecksum = computeChecksum(MULTI_BLOCK_JSON);
      const changedChecksum = computeChecksum(changedJson);
      expect(changedChecksum).toBe(computeReferenceChecksum(changedJson));
      expect(changedChecksum).not.toBe(originalChecksum);
    }),
  );
});
