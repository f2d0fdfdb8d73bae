import {
  createContext,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {Button} from '../components/Button';
import type {IconName} from '../components/Icon';
import {Sheet} from '../components/Sheet';
import {useAction} from '../hooks/useAction';
import {useProvided} from './useProvided';

export interface MenuItem {
  label: string;
  icon?: IconName;
  destructive?: boolean;
  onPress?(): unknown;
}

interface Question {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface Confirmation extends Question {
  confirmLabel: string;
  destructive?: boolean;
}

interface Dialogs {
  confirm(confirmation: Confirmation): Promise<boolean>;
  /** The chosen item runs once the menu has closed. */
  showMenu(menu: Question & {items: MenuItem[]}): void;
}

interface OpenDialog extends Question {
  items: MenuItem[];
  answer(item?: MenuItem): void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function DialogProvider({children}: PropsWithChildren) {
  const [dialog, setDialog] = useState<OpenDialog>();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = useRef<MenuItem>(undefined);
  const {run: runItem} = useAction((item?: MenuItem) => item?.onPress?.(), {
    overlap: true,
  });

  const dialogs = useMemo<Dialogs>(() => {
    const open = (next: OpenDialog) => {
      setDialog(next);
      setIsOpen(true);
    };
    return {
      confirm: ({confirmLabel: label, destructive, ...question}) =>
        new Promise(resolve =>
          open({
            ...question,
            items: [{label, destructive}],
            answer: item => resolve(item !== undefined),
          }),
        ),
      showMenu: menu => open({...menu, answer: runItem}),
    };
  }, [runItem]);

  const close = (item?: MenuItem) => {
    chosen.current = item;
    setIsOpen(false);
  };
  const plainKind = dialog?.items.length === 1 ? 'primary' : 'outline';

  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && (
        <Sheet
          title={dialog.title}
          message={dialog.message}
          isOpen={isOpen}
          onClose={() => close()}
          onGone={() => dialog.answer(chosen.current)}>
          {dialog.items.map(item => (
            <Button
              key={item.label}
              label={item.label}
              icon={item.icon}
              kind={item.destructive ? 'danger' : plainKind}
              onPress={() => close(item)}
            />
          ))}
          <Button
            label={dialog.cancelLabel ?? 'Cancel'}
            kind="quiet"
            onPress={() => close()}
          />
        </Sheet>
      )}
    </DialogContext>
  );
}

export const useDialogs = () => useProvided(DialogContext);
