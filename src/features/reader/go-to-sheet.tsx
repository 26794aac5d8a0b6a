import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { AyahId } from '@/domain/quran/ayah';
import { parseGoTo } from '@/domain/quran/go-to';
import type { PageNumber } from '@/domain/quran/page-number';
import { pageOf, pageRange } from '@/domain/quran/pages';
import { RecentPlaces } from '@/parts/recent-places';
import { goToProblem } from '@/services/go-to-problem';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

type Props = Readonly<{
  onGo: (ayah: AyahId, isSought?: boolean) => void;
  /** Told of each place that the text so far names. */ onExpect: (page: PageNumber) => void;
  onClose: () => void;
}>;

export function GoToSheet({ onGo, onExpect, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function go(ayah: AyahId, isSought?: boolean): void {
    onGo(ayah, isSought);
    onClose();
  }
  function submit(): void {
    const goTo = parseGoTo(text);
    if (goTo.kind === 'page') go(pageRange(goTo.page).first);
    else if (goTo.kind === 'ayah') go(goTo.ayah, true);
    else setError(goToProblem(goTo));
  }
  return (
    <Sheet title={t`Go to page`} onClose={onClose}>
      <TextField
        autoFocus
        label={t`Page or ayah`}
        hint={t`A page such as 250, or an ayah such as 2:255 or 2.255`}
        error={error}
        inputMode="decimal"
        enterKeyHint="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
          const named = parseGoTo(typed);
          if (named.kind === 'page' || named.kind === 'ayah')
            onExpect(named.kind === 'page' ? named.page : pageOf(named.ayah));
        }}
        onSubmitEditing={submit}
      />
      <Button label={t`Go`} onPress={submit} />
      <RecentPlaces onChoose={go} />
    </Sheet>
  );
}
