import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Gauge from 'lucide-react-native/icons/gauge';
import PenLine from 'lucide-react-native/icons/pen-line';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';

import { PermissionNotice } from '@/features/alerts/components/PermissionNotice';
import { FormScrollView } from '@/shared/components/FormScrollView';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { MAX_WIDTH } from '@/shared/constants/tokens';
import { useIsMotionSensorAvailable } from '@/shared/hooks/useIsMotionSensorAvailable';
import { BREAK_MINUTES_RANGE } from '@/shared/model/settings';
import { TIMER_MINUTES_RANGE } from '@/shared/model/task';

import { AlertSettings } from './AlertSettings';
import { ButtonRow } from './ButtonRow';
import { MinutesSettingRow } from './MinutesSettingRow';
import { PickerSettingRow } from './PickerSettingRow';
import { SettingsGroup } from './SettingsGroup';
import { SwitchSettingRow } from './SwitchSettingRow';

interface SettingsScreenProps {
  /** Undefined while History is empty. */
  onClearHistory: (() => void) | undefined;
}

export function SettingsScreen({ onClearHistory }: SettingsScreenProps): ReactNode {
  const isSensorMissing = useIsMotionSensorAvailable() === false;
  return (
    <Screen testID="settings-screen" maxWidth={MAX_WIDTH.form}>
      <TitleBar title="Settings" />
      <FormScrollView>
        <PermissionNotice />
        <SettingsGroup title="Appearance">
          <PickerSettingRow
            name="theme"
            icon={SunMoon}
            label="Theme"
            optionLabels={{ system: 'System', light: 'Light', dark: 'Dark' }}
          />
          <SwitchSettingRow name="clock24h" icon={Clock} label="24-hour clock" />
        </SettingsGroup>
        <SettingsGroup title="Timer">
          <MinutesSettingRow
            name="defaultMinutes"
            icon={Timer}
            label="Default timer"
            range={TIMER_MINUTES_RANGE}
          />
          <MinutesSettingRow
            name="breakMinutes"
            icon={Coffee}
            label="Break"
            range={BREAK_MINUTES_RANGE}
          />
          <SwitchSettingRow name="keepDrawing" icon={PenLine} label="Keep drawing after session" />
        </SettingsGroup>
        <AlertSettings />
        <SettingsGroup
          title="Shake"
          footnote={isSensorMissing ? 'This device has no motion sensor.' : undefined}
        >
          <SwitchSettingRow
            name="shakeEnabled"
            icon={Vibrate}
            label="Shake to add"
            isUnavailable={isSensorMissing}
          />
          <PickerSettingRow
            name="shakeSensitivity"
            icon={Gauge}
            label="Sensitivity"
            optionLabels={{ low: 'Low', medium: 'Medium', high: 'High' }}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Data"
          footnote="Your data is stored only on this device, and is not part of its backups."
        >
          <ButtonRow
            icon={Trash}
            label="Clear History"
            color="destructive"
            onPress={onClearHistory}
          />
        </SettingsGroup>
      </FormScrollView>
    </Screen>
  );
}
