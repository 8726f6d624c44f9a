import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { closeDialog, useDialogStore } from '@/stores/useDialogStore';

import { Sheet } from './Sheet';

function closeAndRun(action: () => void): void {
  closeDialog();
  action();
}

/** Renders the dialog that showMenu or showConfirmation opened. */
export function DialogSheet() {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) {
    return null;
  }
  const requiresNetwork =
    dialog.kind === 'menu'
      ? dialog.items.some((item) => item.requiresNetwork)
      : dialog.requiresNetwork;
  return (
    <Sheet title={dialog.title} requiresNetwork={requiresNetwork} onClose={closeDialog}>
      {dialog.kind === 'menu' ? (
        <RowGroup>
          {dialog.items.map((item, index) => (
            <Row
              key={index}
              title={item.label}
              icon={item.icon}
              tone={item.isDestructive ? 'danger' : 'neutral'}
              titleColor={item.isDestructive ? 'danger' : 'foreground'}
              isSelected={item.isSelected}
              trailing={item.isSelected ? undefined : null}
              requiresNetwork={item.requiresNetwork}
              onPress={() => closeAndRun(item.onPress)}
            />
          ))}
        </RowGroup>
      ) : (
        <>
          {!!dialog.message && (
            <Text color="muted" className="pb-2">
              {dialog.message}
            </Text>
          )}
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            requiresNetwork={dialog.requiresNetwork}
            onPress={() => closeAndRun(dialog.onConfirm)}
          />
          <Button
            label={dialog.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={closeDialog}
          />
        </>
      )}
    </Sheet>
  );
}
