import Slider from '@react-native-community/slider';
import { clamp, round } from 'es-toolkit';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormRow } from '@/shared/components/FormRow';
import { PlayButton } from '@/shared/components/PlayButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';

import { useSettingState } from '../hooks/useSettingState';

export function VolumeRow({ onPreview }: { onPreview: () => void }): ReactNode {
  const colors = useColors();
  const [volume, setVolume] = useSettingState('volume');
  return (
    <FormRow icon={Volume} label="Volume">
      <View style={styles.controls}>
        <Slider
          accessibilityLabel="Volume"
          value={volume}
          step={0.05}
          tapToSeek
          // The native value is a float, and can land just outside 0–1.
          onValueChange={(value) => setVolume(clamp(round(value, 2), 0, 1))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.separator}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <PlayButton label="Preview sound" onPress={onPreview} />
      </View>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexGrow: 9,
    flexBasis: 140,
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: -SPACING.xs,
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
