import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Sheet } from './sheet';
import { Text } from './text';

type Props = Readonly<{
  visible?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}>;

export function ConfirmDialog(props: Props): ReactNode {
  const { visible, title, message, confirmLabel, destructive, onConfirm, onCancel } = props;
  const { t } = useLingui();
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <ButtonRow>
        <Button kind="plain" label={t`Cancel`} onPress={onCancel} />
        <Button kind={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
