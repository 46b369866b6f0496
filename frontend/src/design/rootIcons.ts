import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Compass from 'lucide-react-native/icons/compass';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Root } from '../domain/roots';

export const ROOT_ICONS: Record<Root, LucideIcon> = {
  self_direction: Compass,
  connection: MessagesSquare,
  financial_clarity: Wallet,
  growth_skill: Sprout,
  purpose: Sun,
  body_energy: Activity,
};
