import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';
import type { Session } from '@/shared/model/session';
import { formatCountdown } from '@/shared/utils/timeFormat';

import { useRemainingSeconds } from '../hooks/useRemainingSeconds';

/** The font size is the ring's diameter times this ratio, divided by the character count. */
const FONT_SIZE_RATIO = 1.35;

interface CountdownProps {
  session: Session;
  ringDiameter: number;
}

export function Countdown({ session, ringDiameter }: CountdownProps): ReactNode {
  const text = formatCountdown(useRemainingSeconds(session));
  const fontSize = Math.floor((ringDiameter * FONT_SIZE_RATIO) / text.length);
  return (
    <AppText
      role="timer"
      font="extraLight"
      isTabular
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.2) }}
    >
      {text}
    </AppText>
  );
}
