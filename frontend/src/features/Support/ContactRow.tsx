import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../design/tokens';
import type { SupportContact } from '../../domain/support';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useRuntime';

const ICONS = { call: Phone, text: MessageCircle, emergency: Siren, directory: Globe };

function getFallbackMessage({ kind, title, address }: SupportContact): string {
  return kind === 'directory'
    ? `That didn't open here. Visit ${address} in any browser.`
    : `That didn't open here. ${title} from any phone.`;
}

export function ContactRow({ contact }: { contact: SupportContact }) {
  const { linkOpener } = useServices();
  const copyText = useCopyText();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);

  async function openContact(): Promise<void> {
    setHasLinkFailed(!(await linkOpener.openUrl(contact.url)));
  }

  return (
    <>
      <ListRow
        isProminent
        role="link"
        icon={ICONS[contact.kind]}
        title={contact.title}
        subtitle={contact.subtitle}
        onPress={() => void openContact()}
      />
      {hasLinkFailed && (
        <View style={styles.fallback}>
          <Notice
            message={getFallbackMessage(contact)}
            actionLabel="Copy"
            onAction={() => {
              copyText(contact.address);
            }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fallback: { paddingBottom: SPACING.md } });
