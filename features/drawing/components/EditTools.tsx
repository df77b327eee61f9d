import Eraser from 'lucide-react-native/icons/eraser';
import Redo from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { IconButton } from '@/shared/components/IconButton';

import type { PenProps } from './PenOptions';
import type { DrawingEditor } from '../hooks/useDrawingEditor';

export interface EditToolsProps extends PenProps {
  editor: DrawingEditor;
}

export function EditTools({ editor, pen, onChangePen }: EditToolsProps): ReactNode {
  const commands = [
    { label: 'Undo stroke', icon: Undo, onPress: editor.undoEdit, isRepeatable: true },
    { label: 'Redo stroke', icon: Redo, onPress: editor.redoEdit, isRepeatable: true },
    { label: 'Clear drawing', icon: Trash, onPress: editor.clearStrokes },
  ];
  return (
    <>
      <IconButton
        label="Eraser"
        icon={Eraser}
        diameter={36}
        aria-selected={pen.isEraser}
        color={pen.isEraser ? 'accent' : 'text'}
        background={pen.isEraser ? 'accentBackground' : null}
        onPress={() => onChangePen({ ...pen, isEraser: !pen.isEraser })}
      />
      {commands.map((command) => (
        <IconButton
          key={command.label}
          {...command}
          disabled={!command.onPress}
          background={null}
        />
      ))}
    </>
  );
}
