import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateText } from '@/domain/money/format';
import { useCommand } from '@/hooks/useCommand';
import { useIsOnline } from '@/hooks/useConnection';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import { goBack } from '@/services/navigation';
import { requestConfirmation } from '@/stores/overlays';
import { IconButton } from './Button';
import { NameDialog } from './NameDialog';

interface ManageButtonProps {
  name: string;
  deleteMessage: string;
  onRename: (name: string) => Promise<unknown>;
  onDelete: () => Promise<unknown>;
}

/** Offers to rename or delete what the screen shows, and leaves the screen after a deletion. */
export function ManageButton({
  name,
  deleteMessage,
  onRename,
  onDelete,
}: ManageButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showOptions = useOptionSheet();
  const [isRenaming, setIsRenaming] = useState(false);
  const deletion = useCommand(async () => {
    const isConfirmed = await requestConfirmation({
      tone: 'loss',
      title: t('common.deleteTitle', { name: isolateText(name) }),
      message: deleteMessage,
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    await onDelete();
    goBack();
  });
  const options = [
    { label: t('common.rename'), onSelect: () => setIsRenaming(true) },
    { label: t('common.delete'), onSelect: () => deletion.mutate(), isDestructive: true },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.manage')}
        disabled={!isOnline}
        onPress={() => showOptions(name, options)}
      />
      {isRenaming && (
        <NameDialog
          title={t('common.rename')}
          initialName={name}
          onSave={onRename}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
