import { useState } from 'react';

interface Confirmation {
  openDialog(): void;
  /** The state props of a ConfirmDialog. */
  dialogProps: { isVisible: boolean; onConfirm(): void; onCancel(): void };
}

/** Calls `action` once the user has confirmed it in a dialog. */
export function useConfirmation(action: () => void): Confirmation {
  const [isVisible, setIsVisible] = useState(false);
  return {
    openDialog: () => setIsVisible(true),
    dialogProps: {
      isVisible,
      onCancel: () => setIsVisible(false),
      onConfirm: () => {
        setIsVisible(false);
        action();
      },
    },
  };
}
