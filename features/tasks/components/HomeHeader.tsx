import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Clock } from '@/shared/components/Clock';
import { IconButton } from '@/shared/components/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/constants/tokens';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import { openScreen } from '@/shared/utils/navigation';

const BUTTONS_WIDTH = 3 * MIN_TOUCH_SIZE + 2 * SPACING.sm;

interface HomeHeaderProps {
  todaySummary: ReactNode;
  field: ReactNode;
  isSearchOpen: boolean;
  onToggleSearch: () => void;
}

/** Only styles change with the window, so the field keeps its text and focus through a rotation. */
export function HomeHeader({
  todaySummary,
  field,
  isSearchOpen,
  onToggleSearch,
}: HomeHeaderProps): ReactNode {
  const isOneRow = useWindowLayout().isCompactHeight;
  return (
    <View style={[styles.header, isOneRow && styles.oneRowHeader]}>
      <View style={isOneRow ? styles.oneRowClock : styles.clock}>
        <Clock size="display" font="bold" />
        {todaySummary}
      </View>
      <View style={styles.buttons}>
        <IconButton
          label="Search"
          icon={Search}
          aria-expanded={isSearchOpen}
          color={isSearchOpen ? 'accent' : 'text'}
          background={isSearchOpen ? 'accentBackground' : 'surface'}
          onPress={onToggleSearch}
        />
        <IconButton
          label="Statistics"
          icon={ChartColumn}
          onPress={() => openScreen('/statistics')}
        />
        <IconButton label="Settings" icon={Settings} onPress={() => openScreen('/settings')} />
      </View>
      <View style={isOneRow && styles.oneRowField}>{field}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  clock: { gap: SPACING.xs },
  buttons: { position: 'absolute', top: 0, right: 0, flexDirection: 'row', gap: SPACING.sm },
  oneRowHeader: { flexDirection: 'row', gap: SPACING.lg },
  oneRowClock: { maxWidth: '32%' },
  oneRowField: { flex: 1, marginRight: BUTTONS_WIDTH + SPACING.md },
});
