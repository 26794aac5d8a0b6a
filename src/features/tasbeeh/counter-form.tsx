import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { MAX_PHRASE_LENGTH, MAX_TARGET, parseTarget, PHRASES, type Counter } from '@/domain/tasbeeh';
import { useLocale } from '@/services/locale';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { usePhrases } from './use-phrases';

type Props = Readonly<{ title: string; counter: Counter; onSave: (counter: Counter) => void; onClose: () => void }>;

export function CounterForm({ title, counter, onSave, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const wordingOf = usePhrases();
  const savedTarget = formatDigits(counter.target ?? '');
  const [phrase, setPhrase] = useState(counter.phrase);
  const [ownPhrase, setOwnPhrase] = useState(counter.ownPhrase);
  const [typedTarget, setTypedTarget] = useState(savedTarget);
  const [hasTried, setHasTried] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);

  const target = phrase === 'sequence' ? counter.target : parseTarget(typedTarget);
  const lacksPhrase = phrase === 'own' && ownPhrase.trim() === '';
  const [least, most] = [formatDigits(1), formatDigits(MAX_TARGET)];
  const options = [...PHRASES, 'sequence' as const, 'own' as const].map((value) => ({
    value,
    label: wordingOf({ phrase: value, ownPhrase: '' }).name,
  }));

  function save(): void {
    setHasTried(true);
    if (target === undefined || lacksPhrase) return;
    onSave({ ...counter, phrase, ownPhrase: ownPhrase.trim().slice(0, MAX_PHRASE_LENGTH), target });
    onClose();
  }

  const hasTyped = ownPhrase !== counter.ownPhrase || typedTarget !== savedTarget;
  return (
    <Sheet title={title} onClose={hasTyped ? () => setIsLeaving(true) : onClose}>
      <Choice layout="chips" label={t`Phrase`} options={options} value={phrase} onChange={setPhrase} />
      {phrase === 'own' && (
        <TextField
          label={t`Your phrase`}
          value={ownPhrase}
          maxLength={MAX_PHRASE_LENGTH}
          error={hasTried && lacksPhrase ? t`Type the words that you will count.` : undefined}
          onChangeText={setOwnPhrase}
        />
      )}
      {phrase !== 'sequence' && (
        <TextField
          label={t`Target`}
          hint={t`Leave it empty to count without one.`}
          inputMode="numeric"
          selectTextOnFocus
          value={typedTarget}
          error={hasTried && target === undefined ? t`Enter a whole number from ${least} to ${most}.` : undefined}
          onChangeText={setTypedTarget}
          onSubmitEditing={save}
        />
      )}
      <Button label={t`Save`} onPress={save} />
      <ConfirmDialog
        destructive
        visible={isLeaving}
        title={t`Discard changes?`}
        message={t`What you typed has not been saved.`}
        confirmLabel={t`Discard`}
        onConfirm={onClose}
        onCancel={() => setIsLeaving(false)}
      />
    </Sheet>
  );
}
