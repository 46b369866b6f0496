import { useEffect, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MIN_TARGET_SIZE } from '../../design/tokens';
import { useTheme } from '../../design/useTheme';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { CodeField } from './CodeField';
import { SignInOfflineNotice } from './SignInOfflineNotice';
import { useCodeForm } from './useCodeForm';
import { useResendCode } from './useResendCode';

export function CodeScreen() {
  const navigation = useAppNavigation();
  const { email } = useRouteParams<'Code'>();
  const form = useCodeForm(email);
  const resend = useResendCode(email, () => {
    form.updateCode('');
  });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // On a small screen the keyboard covers the error and Resend.
  useEffect(() => {
    if (form.fieldError) scrollRef.current?.scrollToEnd();
  }, [form.fieldError]);

  return (
    <Screen
      onBack={navigation.goBack}
      overline="Sign in or join"
      title="Check your email"
      scrollRef={scrollRef}
    >
      <Stack gap="none">
        <Text color="textSecondary">We sent a code to</Text>
        <Text variant="label">{email}</Text>
      </Stack>
      {resend.errorMessage && <Notice variant="error" message={resend.errorMessage} />}
      {form.requestError && (
        <Notice variant="error" message={form.requestError} onAction={form.retryCode} />
      )}
      <CodeField code={form.code} error={form.fieldError} onChangeText={form.updateCode} />
      {form.isPending ? (
        <ProgressRow message="Signing you in…" />
      ) : (
        <Row justify="space-between" gap="xs" isWrapping>
          <TextLink role="button" label="Change address" onPress={navigation.goBack} />
          {resend.waitMessage ? (
            <Text color="textMuted">{resend.waitMessage}</Text>
          ) : (
            <TextLink role="button" label="Resend" onPress={resend.resendCode} />
          )}
        </Row>
      )}
      {!form.requestError && <SignInOfflineNotice />}
      <Text variant="caption" color="textMuted">
        The code works for 10 minutes. If it has not arrived, look in your spam folder.
      </Text>
    </Screen>
  );
}

function ProgressRow({ message }: { message: string }) {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <Row justify="center" style={{ minHeight: MIN_TARGET_SIZE }}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSecondary">{message}</Text>
    </Row>
  );
}
