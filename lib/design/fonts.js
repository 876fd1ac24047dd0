import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interExtraBold from '../../assets/fonts/Inter-ExtraBold.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';

export const FONT_SOURCES = {
  'Inter-Regular': interRegular,
  'Inter-SemiBold': interSemiBold,
  'Inter-Bold': interBold,
  'Inter-ExtraBold': interExtraBold,
};
