import { TREE_INDENT } from '@/hooks/trees/use-row-drag';

/** Deeper levels share one indent, which leaves room for the name on a narrow phone. */
const MAX_INDENTED_DEPTH = 5;

export function getIndent(depth: number): number {
  return Math.min(depth, MAX_INDENTED_DEPTH) * TREE_INDENT;
}
