import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';
import type { ActiveSession } from '@/shared/model/session';

import { TimerControlButton } from './TimerControlButton';
import { useTimerActions } from '../hooks/useTimerActions';
import { SESSION_COLORS } from '../utils/sessionAppearance';

interface TimerControlsProps {
  session: ActiveSession;
  onDone: () => void;
}

export function TimerControls({ session, onDone }: TimerControlsProps): ReactNode {
  const { stopTimer, addMinute, pauseTimer, resumeTimer } = useTimerActions(session);
  const isRunning = session.state === 'running';
  return (
    <View style={styles.controls}>
      <TimerControlButton label="Stop" icon={Square} onPress={stopTimer} />
      <TimerControlButton label="+1 min" icon={Plus} onPress={addMinute} isRepeatable />
      <TimerControlButton
        label={isRunning ? 'Pause' : 'Resume'}
        icon={isRunning ? Pause : Play}
        onPress={isRunning ? pauseTimer : resumeTimer}
        primaryColor={SESSION_COLORS[session.kind]}
      />
      <TimerControlButton label="Done" icon={Check} onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.lg, pointerEvents: 'box-none' },
});
