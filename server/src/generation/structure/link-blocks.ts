import type { Block } from './types';

function isLeadIn(block: Block): boolean {
  return block.kind === 'paragraph' && /[:：?？]$/.test(block.text);
}

function canContain(ancestor: Block, block: Block): boolean {
  switch (ancestor.kind) {
    case 'heading':
      return block.kind !== 'heading' || block.level > ancestor.level;
    case 'item':
      return (
        block.kind === 'item' &&
        (block.level > ancestor.level ||
          (block.marker === 'letter' && ancestor.marker === 'number'))
      );
    case 'row':
      return block.kind === 'row' && ancestor.parent?.kind !== 'row';
    case 'paragraph':
      return block.kind === 'item' && isLeadIn(ancestor);
  }
}

/** Sets `parent` and `children`, so that a bullet keeps the subject of the line above it. */
export function linkBlocks(blocks: Block[]): void {
  let previousBlock: Block | null = null;
  for (const block of blocks) {
    let parent: Block | null = previousBlock;
    while (parent && !canContain(parent, block)) parent = parent.parent;
    block.parent = parent;
    parent?.children.push(block);
    previousBlock = block;
  }
}

export function findHeading(block: Block): Block | null {
  if (!block.parent) return null;
  return block.parent.kind === 'heading' ? block.parent : findHeading(block.parent);
}
