import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SupportView } from './SupportView';

export function SupportScreen() {
  return <SupportView onBack={useAppNavigation().goBack} />;
}
