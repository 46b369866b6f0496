import Bird from 'lucide-react-native/icons/bird';
import type { ReactElement } from 'react';

import { HeroTheme } from '../design/ThemeScope';
import { IconBadge } from './IconBadge';

export function WrenAvatar({ size = 44 }: { size?: number }): ReactElement {
  return (
    <HeroTheme>
      <IconBadge icon={Bird} backgroundColor="hero" size={size} />
    </HeroTheme>
  );
}
