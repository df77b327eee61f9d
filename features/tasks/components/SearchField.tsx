import { useFocusEffect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { CardTextField } from '@/shared/components/CardTextField';
import { FieldHint } from '@/shared/components/FieldHint';
import { IconButton } from '@/shared/components/IconButton';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
}

export function SearchField({ query, onChangeQuery, onClose }: SearchFieldProps): ReactNode {
  // Android's back button closes the search instead of the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <>
      <CardTextField
        aria-label="Search tasks"
        placeholder="Search titles and notes"
        icon={Search}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailingButton={
          <IconButton
            label="Close search"
            icon={X}
            background={null}
            color="secondaryText"
            onPress={onClose}
          />
        }
      />
      <FieldHint />
    </>
  );
}
