import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';

import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function ConsentNotice({ providerName }: { providerName: string }) {
  return (
    <Stack gap="lg">
      <NoticeItem
        icon={Bird}
        title="Wren, your guide, is an AI"
        detail="It is not a person or a therapist, and it can get things wrong."
      />
      <NoticeItem
        icon={Send}
        title={`Your words go to ${providerName}`}
        detail="Your answers when you submit them. Your messages, report, path progress and goals when you ask Wren. Your activity for each weekly letter."
      />
      <NoticeItem
        icon={NotebookPen}
        title="Your journal, only when you ask"
        detail="An entry is sent when you press Reflect, and at no other time."
      />
      <NoticeItem
        icon={UserRound}
        title="For adults, and up to you"
        detail="You can withdraw in Profile. Your journal and habits work either way."
      />
    </Stack>
  );
}

interface NoticeItemProps {
  icon: LucideIcon;
  title: string;
  detail: string;
}

function NoticeItem({ icon, title, detail }: NoticeItemProps) {
  return (
    <Row align="flex-start">
      <IconBadge icon={icon} size={40} />
      <Stack gap="none" isFlexible>
        <Text variant="label">{title}</Text>
        <Text color="textSecondary">{detail}</Text>
      </Stack>
    </Row>
  );
}
