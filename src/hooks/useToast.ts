import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return useContext(ToastContext);
}
