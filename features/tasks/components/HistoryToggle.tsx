import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { Icon } from '@/shared/components/Icon';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { SPACING } from '@/shared/constants/tokens';

interface HistoryToggleProps {
  taskCount: number;
  isExpanded: boolean;
  /** Undefined while History cannot be collapsed. */
  onToggle: (() => void) | undefined;
}

export function HistoryToggle({ taskCount, isExpanded, onToggle }: HistoryToggleProps): ReactNode {
  return (
    <AppPressable isRow aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
      <SectionTitle title="History" count={taskCount} />
      {onToggle && (
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} size="small" color="secondaryText" />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.lg,
    paddingRight: SPACING.xs,
  },
});
