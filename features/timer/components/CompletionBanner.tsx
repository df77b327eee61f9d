import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import type { EndedSession } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';
import { formatDuration } from '@/shared/utils/timeFormat';

import { useTimerActions } from '../hooks/useTimerActions';
import { EXPIRY_MESSAGES } from '../utils/sessionAppearance';

interface CompletionBannerProps {
  session: EndedSession;
  task: Task;
  onMarkDone: () => void;
  onFocusAgain: () => void;
}

export function CompletionBanner({
  session,
  task,
  onMarkDone,
  onFocusAgain,
}: CompletionBannerProps): ReactNode {
  const { startExtension, startBreak, closeTimer } = useTimerActions(session);
  const { height, isCompactHeight } = useWindowLayout();
  const isFocus = session.kind === 'focus';
  // With large text the banner scrolls, so that the dial keeps part of the window.
  const maxHeight = height * (isCompactHeight ? 0.75 : 0.45);
  return (
    <Card testID="completion-banner" style={[styles.banner, { maxHeight }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <AppText role="heading" size="heading" font="bold">
            {EXPIRY_MESSAGES[session.kind]}
          </AppText>
          <AppText size="caption" color="secondaryText" numberOfLines={1}>
            {isFocus
              ? `${formatDuration(session.elapsedSeconds)} focused on ${task.title}`
              : `Next: ${formatDuration(task.defaultMinutes * 60)} on ${task.title}`}
          </AppText>
        </View>
        {isFocus ? (
          <Button label="Mark done" icon={Check} onPress={onMarkDone} />
        ) : (
          <Button label="Focus again" icon={Play} isIconFilled onPress={onFocusAgain} />
        )}
        <View style={styles.secondaryButtons}>
          {isFocus && (
            <>
              <Button
                label="+5 min"
                variant="secondary"
                onPress={startExtension}
                style={styles.secondaryButton}
              />
              <Button
                label="Break"
                variant="secondary"
                onPress={startBreak}
                style={styles.secondaryButton}
              />
            </>
          )}
          <Button
            label="Back"
            variant="secondary"
            onPress={closeTimer}
            style={styles.secondaryButton}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: 420, borderRadius: RADIUS.sheet },
  content: { padding: SPACING.lg, gap: SPACING.sm },
  summary: { padding: SPACING.xs, gap: SPACING.xs },
  secondaryButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  secondaryButton: { flexGrow: 1 },
});
