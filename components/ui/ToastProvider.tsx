import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Toast, type ToastContent } from './Toast';

interface ToastControls {
  showToast: (content: ToastContent) => void;
  dismissToast: () => void;
  /** Leaves a toast that offers an action, which the user may still need. */
  dismissToastWithoutAction: () => void;
  /** Keeps toasts above a footer of `height` until the returned function is called. */
  registerFooter: (height: number) => () => void;
}

const DISPLAY_MILLISECONDS = 4_000;
const DISPLAY_WITH_ACTION_MILLISECONDS = 7_000;

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [footer, setFooter] = useState<{ height: number } | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setContent,
      dismissToast: () => setContent(null),
      dismissToastWithoutAction: () => setContent((current) => (current?.action ? current : null)),
      registerFooter(height) {
        const registeredFooter = { height };
        setFooter(registeredFooter);
        // The next screen may register its footer before the previous screen loses focus.
        return () => setFooter((current) => (current === registeredFooter ? null : current));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!content) return undefined;
    const duration = content.action ? DISPLAY_WITH_ACTION_MILLISECONDS : DISPLAY_MILLISECONDS;
    const timeout = setTimeout(() => setContent(null), duration);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <ToastContext value={controls}>
      {children}
      {content && (
        <Toast
          content={content}
          footerHeight={footer?.height ?? 0}
          onDismiss={controls.dismissToast}
        />
      )}
    </ToastContext>
  );
}

export function useToastControls(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('useToastControls requires a UiProvider ancestor');
  return controls;
}

/** Returns a function that shows a toast, replacing the current one. An open sheet covers it. */
export function useToast(): ToastControls['showToast'] {
  return useToastControls().showToast;
}

export function useDismissToast(): ToastControls['dismissToast'] {
  return useToastControls().dismissToast;
}
