import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FormScrollView } from '@/shared/components/FormScrollView';
import { MinutesRow } from '@/shared/components/MinutesRow';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { MAX_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/shared/constants/tokens';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import {
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type Task,
  TIMER_MINUTES_RANGE,
} from '@/shared/model/task';

import { EditorTextField } from './EditorTextField';
import { useTaskEditor } from '../hooks/useTaskEditor';

/** A field of at most this fraction of the window's height fits above the keyboard. */
const MAX_FIELD_HEIGHT_FRACTION = 0.27;

interface TaskEditorProps {
  task: Task;
  drawings: ReactNode;
}

export function TaskEditor({ task, drawings }: TaskEditorProps): ReactNode {
  const { form, errors, updateForm, saveAndClose, saveAndStartTimer, confirmDeletion } =
    useTaskEditor(task);
  const maxHeight = useWindowLayout().height * MAX_FIELD_HEIGHT_FRACTION;
  return (
    <Screen testID="task-editor" maxWidth={MAX_WIDTH.form}>
      <TitleBar title="Edit task" isModal>
        <Button label="Save" onPress={saveAndClose} style={styles.saveButton} />
      </TitleBar>
      <FormScrollView>
        <EditorTextField
          label="Title"
          value={form.title}
          onChangeText={(title) => updateForm({ title })}
          characterLimit={MAX_TITLE_LENGTH}
          error={errors.title}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          style={{ maxHeight }}
        />
        <EditorTextField
          label="Note"
          placeholder="Add details"
          value={form.note}
          onChangeText={(note) => updateForm({ note })}
          characterLimit={MAX_NOTE_LENGTH}
          error={errors.note}
          style={[styles.note, { maxHeight }]}
        />
        <Card>
          <MinutesRow
            icon={Timer}
            label="Duration"
            text={form.minutes}
            onChangeText={(minutes) => updateForm({ minutes })}
            range={TIMER_MINUTES_RANGE}
            error={errors.minutes}
          />
        </Card>
        {drawings}
        <View style={styles.actions}>
          <Button label="Start timer" icon={Play} isIconFilled onPress={saveAndStartTimer} />
          <Button label="Delete" variant="destructive" onPress={confirmDeletion} />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: MIN_TOUCH_SIZE },
  note: { minHeight: 92 },
  actions: { marginTop: 'auto', paddingTop: SPACING.sm, gap: SPACING.sm },
});
