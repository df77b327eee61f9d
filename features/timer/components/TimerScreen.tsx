import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Clock } from '@/shared/components/Clock';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SPACING } from '@/shared/constants/tokens';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import { openScreen } from '@/shared/utils/navigation';

import { TimerActionPanel, type TimerActionPanelProps } from './TimerActionPanel';
import { TimerDial } from './TimerDial';

interface TimerScreenProps extends TimerActionPanelProps {
  canvas: ReactNode;
  toolbar: ReactNode;
}

export function TimerScreen({ canvas, toolbar, ...panelProps }: TimerScreenProps): ReactNode {
  const { isLandscape, isCompactHeight } = useWindowLayout();
  const closeScreen = useCloseScreen();
  return (
    <Screen testID="timer-screen" background={canvas}>
      <View style={styles.header}>
        <View style={styles.headerStart}>
          <IconButton label="Go back" icon={ChevronLeft} onPress={closeScreen} />
        </View>
        {isLandscape && toolbar}
        <View style={styles.headerEnd}>
          <Clock size="subheading" font="semiBold" />
          <IconButton label="Add task" icon={ListPlus} onPress={() => openScreen('/quick-add')} />
        </View>
      </View>
      <View style={[styles.body, isCompactHeight && styles.horizontalBody]}>
        <TimerDial session={panelProps.session} task={panelProps.task} />
        {!isLandscape && toolbar}
        <View style={[styles.actions, isCompactHeight && styles.sideActions]}>
          <TimerActionPanel {...panelProps} />
        </View>
      </View>
    </Screen>
  );
}

// Every container is `box-none`, so that a touch outside a control reaches the canvas.
const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  headerStart: { flex: 1, minWidth: 44, flexDirection: 'row', pointerEvents: 'box-none' },
  headerEnd: {
    flex: 1,
    minWidth: 172,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  body: { flex: 1, gap: SPACING.md, paddingTop: SPACING.sm, pointerEvents: 'box-none' },
  horizontalBody: { flexDirection: 'row', alignItems: 'center' },
  actions: { pointerEvents: 'box-none' },
  sideActions: { flex: 1, minWidth: 288 },
});
