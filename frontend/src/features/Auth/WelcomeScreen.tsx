import { useWindowDimensions } from 'react-native';

import { Entrance } from '../../components/Entrance';
import { Notice } from '../../components/Notice';
import { RootScene } from '../../components/RootScene';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSessionState } from '../../hooks/useSession';
import { WelcomeFooter } from './WelcomeFooter';

const END_REASON_MESSAGES = {
  expired: 'Please sign in again. Everything you wrote is still here.',
  deleted: 'Your account has been deleted. Take care of yourself.',
};

// The scene takes the height that the text and the footer leave, within these bounds.
const TEXT_HEIGHT = 460;
const NOTICE_HEIGHT = 76;
const MIN_SCENE_HEIGHT = 132;
const MAX_SCENE_HEIGHT = 420;
// With larger text a sticky footer would take over half of a small screen.
const MAX_STICKY_FOOTER_FONT_SCALE = 1.4;

export function WelcomeScreen() {
  const { endReason } = useSessionState();
  const { height, fontScale } = useWindowDimensions();
  const hasStickyFooter = fontScale <= MAX_STICKY_FOOTER_FONT_SCALE;
  const freeHeight = height - TEXT_HEIGHT - (endReason ? NOTICE_HEIGHT : 0);
  const sceneHeight = Math.min(Math.max(freeHeight, MIN_SCENE_HEIGHT), MAX_SCENE_HEIGHT);

  return (
    <Screen
      background="hero"
      statusBarColor="background"
      hero={<RootScene hasSun height={sceneHeight} />}
      footer={hasStickyFooter && <WelcomeFooter />}
    >
      {endReason && <Notice message={END_REASON_MESSAGES[endReason]} />}
      <Stack isFlexible justify="flex-end">
        <Entrance>
          <Stack gap="sm">
            <Text variant="overline" color="accent">
              Understory
            </Text>
            <Text variant="display" role="heading">
              {"You've had enough advice. "}
              <Text variant="displayItalic">Find your next&nbsp;step.</Text>
            </Text>
            <Text color="textSecondary">
              Fifteen minutes in your own words. An honest report. Then one small thing a day.
            </Text>
          </Stack>
        </Entrance>
      </Stack>
      {!hasStickyFooter && <WelcomeFooter />}
    </Screen>
  );
}
