import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardTextField } from '@/shared/components/CardTextField';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';

import { QuickAddPreview } from './QuickAddPreview';
import { parseQuickAdd } from '../utils/parseQuickAdd';

const LONG_PLACEHOLDER_MIN_WIDTH = 320;

interface QuickAddFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
  autoFocus?: boolean;
}

export function QuickAddField({
  text,
  onChangeText,
  onSubmit,
  autoFocus,
}: QuickAddFieldProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  const { fontScale } = useWindowLayout();
  const isNarrow = size.width < LONG_PLACEHOLDER_MIN_WIDTH * fontScale;
  const command = parseQuickAdd(text);
  return (
    <View onLayout={handleLayout}>
      <CardTextField
        aria-label="New task"
        placeholder={isNarrow ? 'Add a task, or :25' : 'Add a task, or :25 to start a timer'}
        icon={command.type === 'timer' ? Timer : Plus}
        value={text}
        onChangeText={onChangeText}
        // The event's text includes a correction that the keyboard applied on Return.
        onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="none"
        autoFocus={autoFocus}
      />
      <QuickAddPreview command={command} />
    </View>
  );
}
