import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { totalBytes, type AudioFile } from '@/domain/audio/download';
import { formatSize } from '@/services/audio/download-wording';
import { deleteDownloads } from '@/services/audio/downloads';
import { ConfirmDialog } from '@/ui/confirm-dialog';

type Props = Readonly<{ title: string; files: readonly AudioFile[]; onClose: () => void }>;

/** Asks first, as someone who is offline cannot get a recording back. */
export function DeleteDialog({ title, files, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const size = formatSize(totalBytes(files));
  return (
    <ConfirmDialog
      destructive
      title={title}
      message={t`This frees ${size}. You can download again whenever you are online.`}
      confirmLabel={t`Delete`}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void deleteDownloads(files);
      }}
    />
  );
}
