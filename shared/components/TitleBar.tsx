import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TitleBarProps {
  title: string;
  isModal?: boolean;
}

/** The button that closes the screen, the screen's title, then `children`. */
export function TitleBar({
  title,
  isModal = false,
  children,
}: PropsWithChildren<TitleBarProps>): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.bar}>
      <IconButton
        label={isModal ? 'Close' : 'Go back'}
        icon={isModal ? X : ChevronLeft}
        onPress={closeScreen}
      />
      <AppText
        role="heading"
        size={isModal ? 'heading' : 'title'}
        font="bold"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
  title: { flex: 1 },
});
