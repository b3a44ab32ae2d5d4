import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { moveNode, type TreePosition } from '@/lib/trees/edit-tree';
import type { TreeName } from '@/lib/trees/queries';

export function useMoveNode(
  treeName: TreeName,
): (nodeId: string, position: TreePosition) => Promise<boolean> {
  const { store } = useWorkspace();
  const runAction = useRunAction();
  return (nodeId, position) =>
    runAction(() => store.write((writer) => moveNode(writer, treeName, nodeId, position)));
}
