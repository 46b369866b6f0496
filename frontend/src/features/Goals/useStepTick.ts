import type { Row } from '../../api/types';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useTick } from '../../hooks/useTick';

export function useStepTick(step: Row<'goalStep'>) {
  const saveChange = useSaveChange();
  return useTick(step.done, (done) =>
    saveChange({ entity: 'goalStep', id: step.id, fields: { done } }),
  );
}
