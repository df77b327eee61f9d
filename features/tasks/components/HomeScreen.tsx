import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerBar } from '@/features/timer/components/TimerBar';
import { ReadOnlyStorageNotice } from '@/shared/components/ReadOnlyStorageNotice';
import { Screen } from '@/shared/components/Screen';
import { MAX_WIDTH } from '@/shared/constants/tokens';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';

import { HomeHeader } from './HomeHeader';
import { SearchField } from './SearchField';
import { TaskLists } from './TaskLists';

interface HomeScreenProps {
  todaySummary: ReactNode;
  quickAddField: ReactNode;
}

export function HomeScreen({ todaySummary, quickAddField }: HomeScreenProps): ReactNode {
  const { hasTwoColumns } = useWindowLayout();
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const isSearchOpen = searchQuery !== null;

  const field = (
    <>
      {/* The field stays mounted during a search, so that it keeps its text. */}
      <View style={isSearchOpen && styles.hidden}>{quickAddField}</View>
      {isSearchOpen && (
        <SearchField
          query={searchQuery}
          onChangeQuery={setSearchQuery}
          onClose={() => setSearchQuery(null)}
        />
      )}
    </>
  );

  return (
    <Screen testID="home-screen" maxWidth={hasTwoColumns ? undefined : MAX_WIDTH.column}>
      <HomeHeader
        todaySummary={todaySummary}
        field={field}
        isSearchOpen={isSearchOpen}
        onToggleSearch={() => setSearchQuery(isSearchOpen ? null : '')}
      />
      <ReadOnlyStorageNotice />
      <TaskLists searchQuery={searchQuery} />
      <TimerBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
