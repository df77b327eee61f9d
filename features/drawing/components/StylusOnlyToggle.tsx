import PenTool from 'lucide-react-native/icons/pen-tool';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { MAX_FONT_SCALE } from '@/shared/constants/typography';
import { useColors } from '@/shared/hooks/useColors';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { updateSettings } from '@/shared/store/settingsReducers';
import { useSetting } from '@/shared/store/storeHooks';

const LABEL = 'Stylus only';

export function StylusOnlyToggle({ hasLabel }: { hasLabel: boolean }): ReactNode {
  const { rootStore, toastQueue } = useRuntime();
  const colors = useColors();
  const isOn = useSetting('stylusOnly');
  const color = isOn ? 'accent' : 'text';

  function toggleStylusOnly(): void {
    rootStore.dispatch(updateSettings, { stylusOnly: !isOn });
    toastQueue.showToast({ message: isOn ? 'Fingers draw again' : 'Only a stylus draws now' });
  }

  return (
    <AppPressable
      role="switch"
      aria-checked={isOn}
      aria-label={LABEL}
      onPress={toggleStylusOnly}
      style={styles.target}
    >
      <View style={[styles.pill, isOn && { backgroundColor: colors.accentBackground }]}>
        <Icon icon={PenTool} color={color} />
        {hasLabel && (
          <AppText
            size="caption"
            font="semiBold"
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE.large}
          >
            {LABEL}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { padding: SPACING.xs },
  pill: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
