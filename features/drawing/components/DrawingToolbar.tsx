import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { useColors, usePenColors } from '@/shared/hooks/useColors';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';

import { DotButton } from './DotButton';
import { EditTools, type EditToolsProps } from './EditTools';
import {
  COLOR_DOT_DIAMETER,
  PenColorOptions,
  PenSizeOptions,
  SIZE_DOT_DIAMETERS,
} from './PenOptions';
import { StylusOnlyToggle } from './StylusOnlyToggle';
import type { Pen } from '../utils/pen';

/** In landscape the toolbar shares its row with the back button and the clock. */
const FULL_TOOLBAR_MIN_WINDOW_WIDTH = { portrait: 720, landscape: 1000 };

export function DrawingToolbar(props: EditToolsProps): ReactNode {
  const { width, isLandscape } = useWindowLayout();
  const hasRoom = width >= FULL_TOOLBAR_MIN_WINDOW_WIDTH[isLandscape ? 'landscape' : 'portrait'];
  return (
    <Card role="toolbar" style={styles.toolbar}>
      {hasRoom ? <AllTools {...props} /> : <CompactTools {...props} />}
    </Card>
  );
}

function AllTools({ editor, ...penProps }: EditToolsProps): ReactNode {
  return (
    <>
      <PenColorOptions {...penProps} />
      <ToolSeparator />
      <PenSizeOptions {...penProps} />
      <StylusOnlyToggle hasLabel={false} />
      <ToolSeparator />
      <EditTools editor={editor} {...penProps} />
    </>
  );
}

/** The color and the width each open their options in place of the other tools. */
function CompactTools({ editor, pen, onChangePen }: EditToolsProps): ReactNode {
  const colors = useColors();
  const penColors = usePenColors();
  const [openOptions, setOpenOptions] = useState<'color' | 'size' | null>(null);

  function selectPen(selectedPen: Pen): void {
    onChangePen(selectedPen);
    setOpenOptions(null);
  }

  if (openOptions === 'color') return <PenColorOptions pen={pen} onChangePen={selectPen} />;
  if (openOptions === 'size') {
    return (
      <>
        <PenSizeOptions pen={pen} onChangePen={selectPen} />
        <ToolSeparator />
        <StylusOnlyToggle hasLabel />
      </>
    );
  }
  return (
    <>
      <DotButton
        label="Pen color"
        color={penColors[pen.color]}
        diameter={COLOR_DOT_DIAMETER}
        onPress={() => setOpenOptions('color')}
      />
      <DotButton
        label="Pen width"
        color={colors.text}
        diameter={SIZE_DOT_DIAMETERS[pen.size]}
        onPress={() => setOpenOptions('size')}
      />
      <ToolSeparator />
      <EditTools editor={editor} pen={pen} onChangePen={onChangePen} />
    </>
  );
}

function ToolSeparator(): ReactNode {
  return <View style={[styles.separator, { backgroundColor: useColors().separator }]} />;
}

const styles = StyleSheet.create({
  toolbar: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  separator: { width: 1, height: 24, marginHorizontal: SPACING.xs },
});
