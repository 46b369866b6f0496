import Bird from 'lucide-react-native/icons/bird';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import MailOpen from 'lucide-react-native/icons/mail-open';

import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

const BENEFITS = [
  { icon: Footprints, label: 'All 30 days of your path' },
  { icon: Bird, label: 'Talk with Wren past five messages a day' },
  { icon: MailOpen, label: 'A letter every Monday' },
  { icon: Flag, label: 'Your own goals, made into steps' },
];

export function BenefitList() {
  return (
    <Stack>
      {BENEFITS.map(({ icon, label }, index) => (
        <Entrance key={label} index={index}>
          <Row>
            <Icon icon={icon} color="accent" />
            <Text>{label}</Text>
          </Row>
        </Entrance>
      ))}
    </Stack>
  );
}
