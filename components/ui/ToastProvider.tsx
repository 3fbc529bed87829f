import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { Toast, type ToastContent } from './Toast';

type ShowToast = (content: ToastContent) => void;

const DISPLAY_MILLISECONDS = 4_000;
const DISPLAY_WITH_ACTION_MILLISECONDS = 7_000;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return undefined;
    const duration = content.action ? DISPLAY_WITH_ACTION_MILLISECONDS : DISPLAY_MILLISECONDS;
    const timeout = setTimeout(() => setContent(null), duration);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <Toast content={content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}

/** Returns a function that shows a toast, replacing the current one. An open sheet covers it. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a UiProvider ancestor');
  return showToast;
}
