import type { Frame, Shape } from '../../../shared/drawing/shapes';

/** A full-width piece of content that is never split between pages. */
export type Block = {
  height: number;
  /** Space above the block, omitted at the top of a page. */
  marginTop: number;
  /** Shapes are built on demand, so only one page's shapes are in memory at a time. */
  appendShapes: (shapes: Shape[], top: number) => void;
  /** Placed above this block if it starts a page, as a table's repeated header. */
  continuation?: Block;
};

export type PlacedBlock = { block: Block; top: number };

/** Stacks `blocks` into one block, so that they stay on the same page. */
export function mergeBlocks(blocks: Block[]): Block {
  const offsets: number[] = [];
  let height = -blocks[0].marginTop;
  for (const block of blocks) {
    offsets.push(height + block.marginTop);
    height += block.marginTop + block.height;
  }
  return {
    height,
    marginTop: blocks[0].marginTop,
    appendShapes: (shapes, top) =>
      blocks.forEach((block, index) => block.appendShapes(shapes, top + offsets[index])),
  };
}

/** Distributes `blocks` over pages whose content area is `area`. */
export function paginateBlocks(blocks: readonly Block[], area: Frame): PlacedBlock[][] {
  const bottom = area.y + area.height;
  const pages: PlacedBlock[][] = [];
  let page: PlacedBlock[] = [];
  let top = Infinity;

  for (const block of blocks) {
    top += block.marginTop;
    if (top + block.height > bottom) {
      page = block.continuation ? [{ block: block.continuation, top: area.y }] : [];
      pages.push(page);
      top = area.y + (block.continuation?.height ?? 0);
    }
    page.push({ block, top });
    top += block.height;
  }
  return pages;
}
