import { useLingui } from '@lingui/react/macro';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { themeChoiceAtom } from '@/services/appearance';
import { Choice } from '@/ui/choice';

export function ThemeChoice(): ReactNode {
  const { t } = useLingui();
  const [theme, setTheme] = useAtom(themeChoiceAtom);
  return (
    <Choice
      label={t`Theme`}
      layout="chips"
      value={theme}
      onChange={setTheme}
      options={[
        { value: 'system', label: t`System` },
        { value: 'light', label: t`Light` },
        { value: 'sepia', label: t`Sepia` },
        { value: 'night', label: t`Night` },
      ]}
    />
  );
}
