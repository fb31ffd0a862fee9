import interBold from '@/assets/fonts/inter-bold.ttf';
import interExtrabold from '@/assets/fonts/inter-extrabold.ttf';
import interMedium from '@/assets/fonts/inter-medium.ttf';
import interRegular from '@/assets/fonts/inter-regular.ttf';
import interSemibold from '@/assets/fonts/inter-semibold.ttf';
import monoRegular from '@/assets/fonts/jetbrains-mono-regular.ttf';
import monoSemibold from '@/assets/fonts/jetbrains-mono-semibold.ttf';

import { FONTS } from './theme';

export const FONT_FILES = {
  [FONTS.regular]: interRegular,
  [FONTS.medium]: interMedium,
  [FONTS.semibold]: interSemibold,
  [FONTS.bold]: interBold,
  [FONTS.extrabold]: interExtrabold,
  [FONTS.mono]: monoRegular,
  [FONTS.monoSemibold]: monoSemibold,
};
