import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { playAlertSound } from '@/features/alerts/effects/alertSound';
import { REMINDER_DELAY_MINUTES_RANGE } from '@/shared/model/settings';
import { useRuntime } from '@/shared/runtime/runtimeContext';

import { ButtonRow } from './ButtonRow';
import { MinutesSettingRow } from './MinutesSettingRow';
import { PickerSettingRow } from './PickerSettingRow';
import { SettingsGroup } from './SettingsGroup';
import { SwitchSettingRow } from './SwitchSettingRow';
import { VolumeRow } from './VolumeRow';

export function AlertSettings(): ReactNode {
  const runtime = useRuntime();
  const previewSound = (): void => playAlertSound(runtime);
  return (
    <SettingsGroup
      title="Alerts"
      footnote="The volume applies while the app is open. At other times, alerts use the device’s notification volume."
    >
      <PickerSettingRow
        name="soundId"
        icon={Bell}
        label="Alert sound"
        optionLabels={{ bell: 'Bell', chime: 'Chime', beep: 'Beep' }}
        onChanged={previewSound}
      />
      <VolumeRow onPreview={previewSound} />
      <SwitchSettingRow name="reminderEnabled" icon={BellRing} label="Completion reminder" />
      <MinutesSettingRow
        name="reminderDelayMinutes"
        icon={Hourglass}
        label="Remind after"
        range={REMINDER_DELAY_MINUTES_RANGE}
      />
      <ButtonRow
        icon={Send}
        label="Send a test alert"
        color="accent"
        onPress={() => runtime.transientStore.setState({ isTestAlertRequested: true })}
      />
    </SettingsGroup>
  );
}
