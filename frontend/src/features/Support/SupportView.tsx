import HeartHandshake from 'lucide-react-native/icons/heart-handshake';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useIsCompactWindow } from '../../design/useIsCompactWindow';
import { listSupportContacts, NOT_THERAPY_NOTICE } from '../../domain/support';
import { useSheetState } from '../../hooks/useSheetState';
import { ContactRow } from './ContactRow';
import { CountrySheet } from './CountrySheet';
import { useSupportCountry } from './useSupportCountry';

/** The Support screen without a navigator, so that the app lock can show it too. */
export function SupportView({ onBack }: { onBack: () => void }) {
  const { country, selectCountry } = useSupportCountry();
  const { isOpen, openSheet, closeSheet } = useSheetState();
  const isCompact = useIsCompactWindow();

  return (
    <Screen
      onBack={onBack}
      banner={!isCompact && <IconBadge icon={HeartHandshake} size={64} />}
      title="You don't have to hold this alone"
    >
      <Text variant="reading">
        If you might hurt yourself, or someone is in danger, please contact your local emergency
        services or a crisis line now.
      </Text>
      <ListGroup>
        <Row justify="space-between" isWrapping>
          <Text variant="label">{country.name}</Text>
          <TextLink role="button" label="Change" aria-label="Change country" onPress={openSheet} />
        </Row>
        {listSupportContacts(country).map((contact) => (
          <ContactRow key={contact.url} contact={contact} />
        ))}
      </ListGroup>
      <Card variant="inset" gap="xs">
        <Text variant="label" role="heading">
          If it involves someone else
        </Text>
        <Text color="textSecondary">
          If someone is hurting or threatening you, or you fear you could hurt someone, get to a
          safe place and call {country.lines?.emergency ?? 'your local emergency number'}.
        </Text>
      </Card>
      <Text variant="caption" color="textMuted">
        {NOT_THERAPY_NOTICE}
      </Text>
      <CountrySheet
        isOpen={isOpen}
        selectedCode={country.code}
        onSelect={selectCountry}
        onClose={closeSheet}
      />
    </Screen>
  );
}
