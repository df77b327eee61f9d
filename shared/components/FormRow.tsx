import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconProps } from './Icon';
import { ROW_TEXT_INSET } from './RowSeparator';

export interface FormRowProps {
  icon: IconProps['icon'];
  label: string;
  /** Tints the icon and the label. */
  color?: ColorName;
}

/** An icon, a label and a control. The control wraps under a label that leaves it no room. */
export function FormRow({
  icon,
  label,
  color,
  children,
}: PropsWithChildren<FormRowProps>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color ?? 'secondaryText'} />
      </View>
      <View style={styles.content}>
        <AppText color={color} style={styles.label}>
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
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  label: { flexShrink: 1, paddingVertical: SPACING.xs },
});
