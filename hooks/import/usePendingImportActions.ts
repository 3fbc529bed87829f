import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import {
  deletePendingImport,
  requeuePendingImports,
  type PendingImport,
} from '@/services/uploads/pending-imports';

interface PendingImportActions {
  retryImport(): Promise<void>;
  discardImport(): Promise<void>;
}

export function usePendingImportActions(pendingImport: PendingImport): PendingImportActions {
  const { files } = useServices();
  const { database } = useAccount();
  return {
    retryImport: () => requeuePendingImports(database, ({ id }) => id === pendingImport.id),
    discardImport: () => deletePendingImport(files, database, pendingImport),
  };
}
