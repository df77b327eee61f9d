import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Clock } from '@/shared/components/Clock';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SPACING } from '@/shared/constants/tokens';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { openScreen } from '@/shared/utils/navigation';

import { TimerActionPanel, type TimerActionPanelProps } from './TimerActionPanel';
import { TimerDial } from './TimerDial';

/** From this height, the banner's space is reserved, so that the ring stays still at expiry. */
const RESERVED_BANNER_MIN_WINDOW_HEIGHT = 740;

interface TimerScreenProps extends TimerActionPanelProps {
  canvas: ReactNode;
  toolbar: ReactNode;
}

export function TimerScreen({ canvas, toolbar, ...panelProps }: TimerScreenProps): ReactNode {
  const { toastQueue } = useRuntime();
  const { height, isLandscape, isCompactHeight } = useWindowLayout();
  const closeScreen = useCloseScreen();
  const hasRoomForBanner = !isLandscape && height >= RESERVED_BANNER_MIN_WINDOW_HEIGHT;

  // A toast about the previous screen would cover the tools or the banner.
  useEffect(() => toastQueue.dismissNormalToast(), [toastQueue]);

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
        <View
          style={[
            styles.actions,
            isCompactHeight && styles.sideActions,
            hasRoomForBanner && styles.bannerSizedActions,
          ]}
        >
          {!isLandscape && toolbar}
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
  actions: { gap: SPACING.md, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  bannerSizedActions: { minHeight: 264 },
  sideActions: { flex: 1, minWidth: 288 },
});
