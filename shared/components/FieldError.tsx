import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from './AppText';

interface FieldErrorProps {
  message: string;
  style?: StyleProp<TextStyle>;
}

export function FieldError({ message, style }: FieldErrorProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" size="caption" color="destructive" style={style}>
      {message}
    </AppText>
  );
}
