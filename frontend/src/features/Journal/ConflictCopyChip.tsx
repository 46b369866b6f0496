import Smartphone from 'lucide-react-native/icons/smartphone';

import { Chip } from '../../components/Chip';

export function ConflictCopyChip() {
  return <Chip icon={Smartphone} label="Saved from another device" />;
}
