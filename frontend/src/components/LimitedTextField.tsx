import type { ComponentProps, ReactElement } from 'react';

import { countCharacters } from '../domain/text';
import { CharacterCount } from './CharacterCount';
import { TextField } from './TextField';

const COUNT_THRESHOLD_RATIO = 0.75;

interface LimitedTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'footer'> {
  value: string;
  limit: number;
}

/** A short field that shows its character count once value approaches limit. */
export function LimitedTextField({ limit, ...fieldProps }: LimitedTextFieldProps): ReactElement {
  const isNearLimit = countCharacters(fieldProps.value) >= limit * COUNT_THRESHOLD_RATIO;

  return (
    <TextField
      returnKeyType="done"
      footer={isNearLimit && <CharacterCount text={fieldProps.value} limit={limit} />}
      {...fieldProps}
    />
  );
}
