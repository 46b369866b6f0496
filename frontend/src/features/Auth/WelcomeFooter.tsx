import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { NOT_THERAPY_NOTICE } from '../../domain/support';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function WelcomeFooter() {
  const navigation = useAppNavigation();

  return (
    <>
      <Button
        label="Continue"
        onPress={() => {
          navigation.navigate('Email');
        }}
      />
      <Stack gap="none">
        <Text variant="caption" color="textMuted" align="center">
          {NOT_THERAPY_NOTICE}
        </Text>
        <Row justify="center" gap="lg" isWrapping>
          <TextLink
            label="Get support"
            variant="caption"
            color="text"
            onPress={() => {
              navigation.navigate('Support');
            }}
          />
          <TextLink
            label="Terms"
            variant="caption"
            color="textMuted"
            onPress={() => {
              navigation.navigate('Legal', { document: 'terms' });
            }}
          />
          <TextLink
            label="Privacy"
            variant="caption"
            color="textMuted"
            onPress={() => {
              navigation.navigate('Legal', { document: 'privacy' });
            }}
          />
        </Row>
      </Stack>
    </>
  );
}
