import type { ReactElement } from 'react';

import { ROOT_ICONS } from '../design/rootIcons';
import { ROOT_NAMES, type Root } from '../domain/roots';
import { Chip, type ChipProps } from './Chip';

interface RootChipProps extends Omit<ChipProps, 'label' | 'icon' | 'color'> {
  root: Root;
  /** Defaults to the full name of `root`. */
  label?: string;
}

export function RootChip({
  root,
  label = ROOT_NAMES[root],
  ...chipProps
}: RootChipProps): ReactElement {
  return <Chip label={label} icon={ROOT_ICONS[root]} color={root} {...chipProps} />;
}
