import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { RowSeparator } from '@/shared/components/RowSeparator';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { SPACING } from '@/shared/constants/tokens';

interface SettingsGroupProps {
  title: string;
  footnote?: string;
}

/** A titled card with a separator between each two of its rows. */
export function SettingsGroup({
  title,
  footnote,
  children,
}: PropsWithChildren<SettingsGroupProps>): ReactNode {
  return (
    <View>
      <SectionTitle title={title} />
      <Card>
        {Children.map(children, (row, index) => (
          <View>
            {row}
            {index > 0 && <RowSeparator />}
          </View>
        ))}
      </Card>
      {footnote && (
        <AppText size="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
