import { Besley_700Bold } from '@expo-google-fonts/besley/700Bold';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import type { FontFamily } from '../FontService';

/** The bundler's asset ID of each font file. */
export const FONT_ASSETS: Record<FontFamily, number> = {
  'Besley-Bold': Besley_700Bold,
  'Figtree-Medium': Figtree_500Medium,
  'Figtree-SemiBold': Figtree_600SemiBold,
  'Figtree-Bold': Figtree_700Bold,
};
