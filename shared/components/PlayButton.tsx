import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';

interface PlayButtonProps {
  label: string;
  onPress: () => void;
  isSecondary?: boolean;
}

export function PlayButton({ label, onPress, isSecondary = false }: PlayButtonProps): ReactNode {
  return (
    <IconButton
      label={label}
      onPress={onPress}
      icon={Play}
      size="small"
      diameter={36}
      isFilled={!isSecondary}
      color={isSecondary ? 'secondaryText' : 'accent'}
      background={isSecondary ? null : 'accentBackground'}
    />
  );
}
