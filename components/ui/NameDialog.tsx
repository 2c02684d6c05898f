import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { nameSchema } from '@/domain/schemas/primitives';
import { useFormat } from '@/hooks/useFormat';
import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';
import { TextField, type TextFieldProps } from './TextField';

export function NameField({ value, error, ...props }: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const lengthError =
    value.trim().length > MAX_NAME_LENGTH
      ? t('common.nameTooLong', { max: MAX_NAME_LENGTH })
      : null;
  return (
    <TextField {...props} label={t('common.name')} value={value} error={lengthError ?? error} />
  );
}

interface NameDialogProps {
  title: string;
  initialName?: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({
  title,
  initialName = '',
  onSave,
  onClose,
}: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useFormat();
  const [text, setText] = useState(initialName);
  const name = nameSchema.safeParse(text).data;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (validName: string) => onSave(validName),
    onSuccess: onClose,
  });

  function saveName(): void {
    if (name && !isPending) mutate(name);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <NameField
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
        error={error && describeError(error)}
      />
      <ButtonRow>
        <Button isInRow variant="outlined" label={t('common.cancel')} onPress={onClose} />
        <Button
          isInRow
          label={t('common.save')}
          disabled={!name}
          isBusy={isPending}
          onPress={saveName}
        />
      </ButtonRow>
    </Dialog>
  );
}
