import { RobotoSlab_600SemiBold } from '@expo-google-fonts/roboto-slab/600SemiBold';

import { iconFont } from './icon';
import { SLAB_FONT } from './theme';

export const FONTS = { ...iconFont, [SLAB_FONT]: RobotoSlab_600SemiBold };
