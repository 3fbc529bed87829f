import { MAX_CONCEPT_LENGTH } from '../limits';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`, in base 36. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

/**
 * Returns `prompt` if it fits MAX_CONCEPT_LENGTH. A longer prompt is truncated and followed by its
 * hash, so that prompts with a common prefix stay different concepts.
 */
export function createDefaultConcept(prompt: string): string {
  if (prompt.length <= MAX_CONCEPT_LENGTH) return prompt;
  const suffix = `… #${hashText(prompt)}`;
  // The cut can split a surrogate pair.
  const prefix = prompt
    .slice(0, MAX_CONCEPT_LENGTH - suffix.length)
    .replace(/[\uD800-\uDBFF]$/, '');
  return prefix + suffix;
}
