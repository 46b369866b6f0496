import { Row } from '../../components/Row';
import { TextLink } from '../../components/TextLink';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const LINK_PROPS = { variant: 'caption', color: 'textMuted' } as const;

/** Restore is left out while onRestore is undefined. */
export function PaywallLinks({ onRestore }: { onRestore?: () => void }) {
  const navigation = useAppNavigation();

  return (
    <Row gap="lg" justify="center" isWrapping>
      {onRestore && (
        <TextLink role="button" variant="captionStrong" label="Restore" onPress={onRestore} />
      )}
      <TextLink
        {...LINK_PROPS}
        label="Terms"
        onPress={() => {
          navigation.navigate('Legal', { document: 'terms' });
        }}
      />
      <TextLink
        {...LINK_PROPS}
        label="Privacy"
        onPress={() => {
          navigation.navigate('Legal', { document: 'privacy' });
        }}
      />
      <TextLink
        {...LINK_PROPS}
        label="Get support"
        onPress={() => {
          navigation.navigate('Support');
        }}
      />
    </Row>
  );
}
