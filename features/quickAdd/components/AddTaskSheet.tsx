import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '@/shared/components/AppPressable';
import { TitleBar } from '@/shared/components/TitleBar';
import { MAX_WIDTH, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { useColors } from '@/shared/hooks/useColors';
import { useDiscardConfirmation } from '@/shared/hooks/useDiscardConfirmation';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { openTimer } from '@/shared/utils/navigation';

import { QuickAddField } from './QuickAddField';
import { useQuickAdd } from '../hooks/useQuickAdd';

/** Quick add above the keyboard, over Home or Timer. */
export function AddTaskSheet(): ReactNode {
  const { toastQueue } = useRuntime();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const { text, setText, submitText } = useQuickAdd();
  const skipDiscardConfirmation = useDiscardConfirmation(text.trim() !== '');

  async function handleSubmit(submittedText: string): Promise<void> {
    const result = await submitText(submittedText);
    if (result === 'rejected') return;
    skipDiscardConfirmation();
    if (result === 'timerStarted') return openTimer();
    Keyboard.dismiss();
    closeScreen();
    toastQueue.showToast({ message: 'Added to To-Do' });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
    >
      <AppPressable
        isRow
        aria-hidden
        accessible={false}
        onPress={closeScreen}
        style={StyleSheet.absoluteFill}
      />
      <View
        testID="add-task-sheet"
        aria-modal
        style={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            borderColor: colors.separator,
            marginBottom: Math.max(insets.bottom, SPACING.sm),
          },
        ]}
      >
        <TitleBar title="Add task" isModal />
        <QuickAddField text={text} onChangeText={setText} onSubmit={handleSubmit} autoFocus />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.sm,
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_WIDTH.form,
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
});
