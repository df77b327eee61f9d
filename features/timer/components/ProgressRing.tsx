import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/shared/hooks/useColors';
import type { Session } from '@/shared/model/session';

import { useRemainingSeconds } from '../hooks/useRemainingSeconds';
import { SESSION_COLORS } from '../utils/sessionAppearance';

const RING_WIDTH = 8;

interface ProgressRingProps {
  session: Session;
  diameter: number;
}

/** An arc that shows the remaining fraction of `session`, and a full ring once it has finished. */
export function ProgressRing({ session, diameter }: ProgressRingProps): ReactNode {
  const colors = useColors();
  const remainingSeconds = useRemainingSeconds(session);
  const fraction = session.state === 'finished' ? 1 : remainingSeconds / session.plannedSeconds;
  const center = diameter / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: RING_WIDTH, fill: 'none' };
  return (
    <Svg width={diameter} height={diameter} style={styles.ring}>
      <Circle {...circleProps} stroke={colors.controlBackground} />
      <Circle
        {...circleProps}
        testID="progress-arc"
        stroke={colors[session.state === 'paused' ? 'controlBorder' : SESSION_COLORS[session.kind]]}
        strokeLinecap="round"
        strokeDasharray={[circumference, circumference]}
        strokeDashoffset={circumference * (1 - fraction)}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock, and the arc starts at twelve.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
