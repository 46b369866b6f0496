import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { RootScene } from '../../components/RootScene';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TypingIndicator } from '../../components/TypingIndicator';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useDeviceState';
import { ConnectionHint } from './FooterHint';

const SCENE_HEIGHT_RATIO = 0.46;

export function WritingView() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { height } = useWindowDimensions();

  return (
    <Screen
      background="hero"
      statusBarColor="background"
      hero={<RootScene hasSun isGrowing height={height * SCENE_HEIGHT_RATIO} />}
      footer={<Button label="Leave for now" variant="secondary" onPress={navigation.goBack} />}
    >
      <Stack isFlexible align="center" justify="center">
        <Text variant="display" role="heading" align="center">
          Writing your report
        </Text>
        <Text color="textSecondary" align="center">
          Wren is reading what you wrote. If you leave, it will be on Home.
        </Text>
        <Stack align="center">{isOnline ? <TypingIndicator /> : <ConnectionHint />}</Stack>
      </Stack>
    </Screen>
  );
}
