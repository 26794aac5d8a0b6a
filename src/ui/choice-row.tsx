import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Choice, type ChoiceProps } from './choice';
import { Row } from './row';
import { Sheet } from './sheet';

type Props<T> = Omit<ChoiceProps<T>, 'layout'> & { icon?: LucideIcon };

/** A row that names the chosen option, and opens a sheet with all of them. */
export function ChoiceRow<T>({ icon, ...choice }: Props<T>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  function choose(value: T): void {
    setOpen(false);
    choice.onChange(value);
  }
  return (
    <>
      <Row icon={icon} title={choice.label} subtitle={chosen?.label} chevron onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={choice.label} padded={false} onClose={() => setOpen(false)}>
        <Choice {...choice} onChange={choose} />
      </Sheet>
    </>
  );
}
