import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { newId } from '@/device/new-id';
import { newCounter, type Counter } from '@/domain/tasbeeh';
import { useLocale } from '@/services/locale';
import { showNotice } from '@/services/notices';
import { activeCounterAtom, activeCounterIdAtom, countersAtom, removeCounter, saveCounter } from '@/services/tasbeeh';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { CounterForm } from './counter-form';
import { usePhrases } from './use-phrases';

export function CountersScreen(): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const wordingOf = usePhrases();
  const [counters, active] = [useAtomValue(countersAtom), useAtomValue(activeCounterAtom)];
  const setActiveId = useSetAtom(activeCounterIdAtom);
  const [draft, setDraft] = useState<Counter>();

  function open({ id }: Counter): void {
    setActiveId(id);
    router.dismissTo('/tasbeeh');
  }

  function remove(counter: Counter): void {
    removeCounter(counter.id);
    showNotice({ message: t`Counter deleted`, action: { label: t`Undo`, run: () => saveCounter(counter) } });
  }

  function row(counter: Counter): ReactNode {
    const { name } = wordingOf(counter);
    const [done, target] = [formatDigits(counter.count), formatDigits(counter.target ?? 0)];
    return (
      <Row
        key={counter.id}
        icon={counter.id === active.id ? CircleCheck : Circle}
        title={name}
        subtitle={counter.target && counter.phrase !== 'sequence' ? t`${done} of ${target}` : done}
        role="radio"
        aria-checked={counter.id === active.id}
        actions={
          counters.length > 1 && (
            <IconButton icon={Trash2} tone="muted" label={t`Delete ${name}`} onPress={() => remove(counter)} />
          )
        }
        onPress={() => open(counter)}
      />
    );
  }
  return (
    <Screen title={t`Saved counters`}>
      <Section footer={t`Each counter keeps its own phrase, target and count.`}>{counters.map(row)}</Section>
      <Button icon={Plus} label={t`New counter`} onPress={() => setDraft(newCounter(newId()))} />
      {draft && (
        <CounterForm
          title={t`New counter`}
          counter={draft}
          onClose={() => setDraft(undefined)}
          onSave={(counter) => {
            saveCounter(counter);
            open(counter);
          }}
        />
      )}
    </Screen>
  );
}
