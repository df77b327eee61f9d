import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/shared/constants/colors';
import { ICON_SIZE } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';

export interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof ICON_SIZE;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 'medium',
  isFilled = false,
}: IconProps): ReactNode {
  const colorValue = useColors()[color];
  return <Glyph size={ICON_SIZE[size]} color={colorValue} fill={isFilled ? colorValue : 'none'} />;
}
