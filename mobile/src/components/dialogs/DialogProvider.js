import { useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { DialogContext } from '../../contexts/DialogContext.js';
import { ChoiceDialog } from './ChoiceDialog.js';
import { DialogModal } from './DialogModal.js';
import { MenuDialog } from './MenuDialog.js';
import { TextDialog } from './TextDialog.js';

const SAVE_CHOICES = [
  { label: 'Save', value: 'save', variant: 'primary' },
  { label: 'Discard', value: 'discard', variant: 'danger' },
];

/** Hosts every dialog in one modal, because iOS cannot present one while another is closing. */
export function DialogProvider({ children }) {
  const [dialogs] = useState(createDialogs);
  const { dialog, isOpen } = useStore(dialogs.store);
  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && (
        <DialogModal label={dialog.props.title} isOpen={isOpen} onDismiss={dialogs.cancel}>
          <dialog.Component key={dialog.id} {...dialog.props} onClose={dialog.close} />
        </DialogModal>
      )}
    </DialogContext>
  );
}

function createDialogs() {
  const store = createStore(() => ({ dialog: null, isOpen: false }));
  let lastId = 0;

  function cancel() {
    store.getState().dialog?.close();
  }

  /** Shows `<Component {...props} onClose />`. Resolves to what it passes to `onClose`. */
  function open(Component, props) {
    cancel();
    return new Promise((resolve) => {
      const id = ++lastId;
      function close(result) {
        resolve(result);
        // Deferred, so that a follow-up dialog takes over the modal without closing it.
        setTimeout(() => id === lastId && store.setState({ isOpen: false }), 0);
      }
      store.setState({ dialog: { id, Component, props, close }, isOpen: true });
    });
  }

  // Each resolves to undefined when cancelled.
  return {
    store,
    open,
    cancel,
    /** Resolves to `save` or `discard`. */
    askToSave: (message) =>
      open(ChoiceDialog, { title: 'Keep your changes?', message, choices: SAVE_CHOICES }),
    promptText: (props) => open(TextDialog, props),
    /** Skips `onRename` for an unchanged name, since a write counts as an edit. */
    promptRename: ({ onRename, ...props }) =>
      open(TextDialog, {
        ...props,
        confirmLabel: 'Rename',
        onSubmit: (name) => name !== props.initialText && onRename(name),
      }),
    confirm: ({ confirmLabel, variant = 'danger', ...props }) =>
      open(ChoiceDialog, { ...props, choices: [{ label: confirmLabel, value: true, variant }] }),
    async showMenu(props) {
      const item = await open(MenuDialog, props);
      await item?.onSelect();
    },
  };
}
