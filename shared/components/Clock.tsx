import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_SIZES } from '@/shared/constants/typography';
import { useTimeSelector } from '@/shared/hooks/useTimeSelector';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import { useSetting } from '@/shared/store/storeHooks';

import { AppText, type AppTextProps } from './AppText';

/** The time of day, with seconds in landscape. */
export function Clock({ size, font }: Pick<AppTextProps, 'size' | 'font'>): ReactNode {
  const clock24h = useSetting('clock24h');
  const { isLandscape } = useWindowLayout();
  const time = useTimeSelector((now) => now.setSeconds(isLandscape ? now.getSeconds() : 0, 0));
  return (
    <AppText
      testID="clock"
      size={size}
      font={font}
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={1}
    >
      {format(time, clock24h ? 'HH:mm' : 'h:mm')}
      {isLandscape && (
        <AppText size={size} color="secondaryText" isTabular maxFontSizeMultiplier={1}>
          {format(time, ':ss')}
        </AppText>
      )}
      {!clock24h && (
        <AppText
          size={size}
          font="semiBold"
          color="secondaryText"
          maxFontSizeMultiplier={1}
          style={styles.dayPeriod}
        >
          {format(time, ' a')}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Only the font size changes: on Android a nested line height applies to the whole line.
  dayPeriod: { fontSize: TEXT_SIZES.caption.fontSize },
});
