import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

const DOCUMENTS = { terms: TERMS, privacy: PRIVACY };

/** Also shown while signed out, so it must use no account hook. */
export function LegalScreen() {
  const navigation = useAppNavigation();
  const { title, summary, sections } = DOCUMENTS[useRouteParams<'Legal'>().document];

  return (
    <Screen overline="Understory" title={title} gap="xxl" onBack={navigation.goBack}>
      <Text variant="reading">{summary}</Text>
      <Divider />
      {sections.map(({ heading, paragraphs }) => (
        <Stack key={heading} gap="sm">
          <Text variant="heading" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Stack>
      ))}
    </Screen>
  );
}
