import { t } from '@lingui/core/macro';
import { clipboard } from '@/device/clipboard';
import { share } from '@/device/share';
import { showNotice } from './notices';

/** Many desktop browsers have no share sheet. */
export const canShare = share.isAvailable;

export async function copyText(text: string): Promise<void> {
  const isCopied = await clipboard.copy(text).catch(() => false);
  showNotice(isCopied ? { message: t`Copied` } : { message: t`The text could not be copied.`, isFailure: true });
}

export async function shareText(text: string): Promise<void> {
  await share.text(text).catch(() => showNotice({ message: t`The text could not be shared.`, isFailure: true }));
}
