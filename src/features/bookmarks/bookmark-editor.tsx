import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { NOTE_LENGTH, parseTags, tidyTags, type Bookmark } from '@/domain/bookmark';
import { saveBookmark } from '@/services/bookmarks';
import { useLocale } from '@/services/locale';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { bookmarkTitle } from './bookmark-title';

export function BookmarkEditor({
  bookmark,
  onClose,
}: Readonly<{ bookmark: Bookmark; onClose: () => void }>): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const savedTags = bookmark.tags.join(', ');
  const [note, setNote] = useState(bookmark.note);
  const [tags, setTags] = useState(savedTags);
  const [state, setState] = useState<'editing' | 'leaving' | 'failed'>('editing');
  // A longer note came from another app, and is never cut.
  const limit = Math.max(NOTE_LENGTH, bookmark.note.length);
  const isChanged = note !== bookmark.note || tags !== savedTags;

  async function save(): Promise<void> {
    // An imported tag may hold a comma, so tags that were not touched are not parsed again.
    const edited = {
      ...bookmark,
      note: note.trim(),
      tags: tags === savedTags ? tidyTags(bookmark.tags) : parseTags(tags),
    };
    if (await saveBookmark(edited)) onClose();
    else setState('failed');
  }
  const buttons = (
    <ButtonRow>
      <Button kind="plain" label={isChanged ? t`Discard` : t`Cancel`} onPress={onClose} />
      <Button label={t`Save`} onPress={save} />
    </ButtonRow>
  );
  if (state === 'leaving') {
    return (
      <Sheet title={t`Save your changes?`} onClose={() => setState('editing')}>
        {buttons}
      </Sheet>
    );
  }
  return (
    <Sheet title={bookmarkTitle(bookmark)} onClose={isChanged ? () => setState('leaving') : onClose}>
      <TextField
        multiline
        label={t`Note`}
        maxLength={limit}
        hint={formatDigits(`${note.length}/${limit}`)}
        value={note}
        onChangeText={setNote}
      />
      <TextField
        label={t`Tags`}
        hint={t`With commas between them`}
        value={tags}
        onChangeText={setTags}
        onSubmitEditing={save}
      />
      {state === 'failed' && (
        <Text role="alert" tone="danger">
          {t`That was not saved. Please try again, and check that the device has free space.`}
        </Text>
      )}
      {buttons}
    </Sheet>
  );
}
