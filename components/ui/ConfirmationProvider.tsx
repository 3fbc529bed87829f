import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { ConfirmationDialog, type ConfirmationRequest } from './ConfirmationDialog';

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (request) => new Promise((resolve) => setPending({ request, resolve })),
    [],
  );
  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <ConfirmationDialog
          {...pending.request}
          onAnswer={(isConfirmed) => {
            setPending(null);
            pending.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmationContext>
  );
}

/** Returns a function that opens the app's dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a UiProvider ancestor');
  return requestConfirmation;
}
