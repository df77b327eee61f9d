import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/tokens';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Icon, type IconProps } from './Icon';
import { ROW_TEXT_INSET } from './RowSeparator';

const MIN_LABEL_WIDTH = 72;

export interface FormRowProps {
  icon: IconProps['icon'];
  label: string;
  /** Tints the icon and the label. */
  color?: ColorName;
}

/** An icon, a label and a control. With large text, the control moves under the label. */
export function FormRow({
  icon,
  label,
  color,
  children,
}: PropsWithChildren<FormRowProps>): ReactNode {
  const { fontScale } = useWindowLayout();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color ?? 'secondaryText'} />
      </View>
      <View style={styles.content}>
        <AppText color={color} style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          {label}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  icon: { width: ROW_TEXT_INSET, alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
});
