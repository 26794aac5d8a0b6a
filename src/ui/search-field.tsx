import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from './icon-button';
import { TextField } from './text-field';

type Props = ComponentProps<typeof TextField> & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props): ReactNode {
  const { t } = useLingui();
  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={props.label}
      maxFontSizeMultiplier={1.3}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        props.value !== '' && (
          <IconButton icon={X} tone="muted" label={t`Clear`} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
