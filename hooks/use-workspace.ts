import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { Workspace } from '@/lib/workspace/types';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  invariant(workspace, 'useWorkspace requires a WorkspaceContext provider');
  return workspace;
}
