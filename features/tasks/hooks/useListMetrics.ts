import { SPACING } from '@/shared/constants/tokens';
import { TEXT_SIZES } from '@/shared/constants/typography';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';

interface ListMetrics {
  rowHeight: number;
  sectionTitleHeight: number;
}

/** Every row has the same height, so scrolling and dragging never need to measure one. */
export function useListMetrics(): ListMetrics {
  const { fontScale } = useWindowLayout();
  const { body, caption } = TEXT_SIZES;
  return {
    rowHeight: Math.ceil((body.lineHeight + caption.lineHeight) * fontScale) + 2 * SPACING.md,
    sectionTitleHeight: Math.ceil(caption.lineHeight * fontScale) + 2 * SPACING.sm,
  };
}
