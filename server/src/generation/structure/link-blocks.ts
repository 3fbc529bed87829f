import type { Block } from './types';

/** A line that is not a finished statement introduces the list below it. */
function isLeadIn({ text }: Block): boolean {
  return !/[.!。！]["”’)]?$/.test(text);
}

/** Slides and plain text often mark a sublist by another kind of marker, without indentation. */
function isUnindentedChild(item: Block, block: Block): boolean {
  if (block.kind !== 'item' || block.marker === item.marker) return false;
  if (item.marker === 'number' && block.marker === 'letter') return true;
  const resumesOuterList = item.parent?.kind === 'item' && item.parent.marker === 'number';
  return block.level === item.level && /[:：]$/.test(item.text) && !resumesOuterList;
}

function canContain(ancestor: Block, block: Block): boolean {
  switch (ancestor.kind) {
    case 'heading':
      return block.kind !== 'heading' || block.level > ancestor.level;
    case 'item':
      return (
        (block.kind !== 'heading' && block.level > ancestor.level) ||
        isUnindentedChild(ancestor, block)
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

/** Returns the blocks that contain `block`, innermost first. */
export function listAncestors({ parent }: Block): Block[] {
  return parent ? [parent, ...listAncestors(parent)] : [];
}
