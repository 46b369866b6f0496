import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { CharacterCount } from '../../components/CharacterCount';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SaveStatus } from '../../components/SaveStatus';
import { Stack } from '../../components/Stack';
import { TextInputBase } from '../../components/TextInputBase';
import { createStyles } from '../../design/createStyles';
import { RADIUS, SCREEN_GUTTER, SPACING } from '../../design/tokens';
import { MAX_LENGTHS } from '../../domain/text';
import { useIsOnline } from '../../hooks/useDeviceState';
import { AvailabilityCaption } from './AvailabilityCaption';
import { useComposer } from './useComposer';
import type { SendMessage } from './useMessageDelivery';

const MAX_INPUT_HEIGHT_RATIO = 0.17;

interface ComposerProps {
  /** False below the support card, where a message limit must not discourage writing. */
  isQuotaShown: boolean;
  onSend: SendMessage;
}

export function Composer({ isQuotaShown, onSend }: ComposerProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const composer = useComposer(onSend);
  const [isFocused, setIsFocused] = useState(false);
  // Disabling a focused input closes the keyboard, so a lost connection then disables only Send.
  const isDisabled = !isOnline && !isFocused;

  return (
    <Stack gap="sm" style={styles.container}>
      <Row gap="sm" justify="center" isWrapping>
        {(isQuotaShown || !isOnline) && <AvailabilityCaption />}
        {composer.hasSaveFailed && <SaveStatus status="failed" onRetry={composer.saveDraft} />}
        {composer.isNearLimit && (
          <CharacterCount text={composer.text} limit={MAX_LENGTHS.chatMessage} />
        )}
      </Row>
      <Row
        gap="sm"
        align="flex-end"
        style={[styles.field, isFocused && styles.focusedField, isDisabled && styles.disabledField]}
      >
        <TextInputBase
          multiline
          aria-label="Message to Wren"
          aria-disabled={isDisabled}
          placeholder="Ask Wren"
          editable={!isDisabled && composer.isLoaded}
          value={composer.text}
          style={[styles.input, { maxHeight: height * MAX_INPUT_HEIGHT_RATIO }]}
          onChangeText={composer.updateText}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
            composer.saveDraft();
          }}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label="Send"
          isDisabled={!isOnline || !composer.isValid}
          onPress={composer.submitText}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  field: {
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  disabledField: { borderColor: colors.border, backgroundColor: colors.control },
  // One 24-point line and this padding equal the height of the Send button.
  input: { flex: 1, paddingTop: 10, paddingBottom: 10 },
}));
