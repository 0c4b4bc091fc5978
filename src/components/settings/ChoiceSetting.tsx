import { useAtomValue } from 'jotai';
import type { PropsWithChildren } from 'react';

import { settingsAtom } from '@/src/atoms/settings';
import type { Settings } from '@/src/domain/settings/settings';
import { useUpdateSettings } from '@/src/hooks/useUpdateSettings';

import type { ListRowProps } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SettingRow } from './SettingRow';

type ChoiceName =
  'northRef' | 'declinationMode' | 'locationFormat' | 'planeNotation' | 'appearance';

interface ChoiceSettingProps<Name extends ChoiceName> extends PropsWithChildren<ListRowProps> {
  name: Name;
  options: Record<Settings[Name], string>;
  /** Returns other settings to change together with the choice. */
  getRelatedChanges?(value: Settings[Name]): Partial<Settings>;
}

export function ChoiceSetting<Name extends ChoiceName>({
  name,
  options,
  getRelatedChanges,
  children,
  ...rowProps
}: ChoiceSettingProps<Name>) {
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useUpdateSettings();

  return (
    <SettingRow {...rowProps}>
      <SegmentedControl
        label={rowProps.title}
        options={options}
        value={settings[name]}
        onChange={(value) => updateSettings({ ...getRelatedChanges?.(value), [name]: value })}
      />
      {children}
    </SettingRow>
  );
}
