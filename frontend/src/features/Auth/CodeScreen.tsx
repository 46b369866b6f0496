import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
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
  const isCoolingDown = resend.remainingSeconds > 0;

  return (
    <Screen
      onBack={navigation.goBack}
      overline="Sign in or join"
      title="Check your email"
      footer={
        form.isPending ? (
          <Button label="Signing in" isLoading onPress={form.retryCode} />
        ) : (
          <Row gap="sm" isWrapping>
            <Button
              isCompact
              isFlexible
              variant="secondary"
              label="Change address"
              onPress={navigation.goBack}
            />
            <Button
              isCompact
              isFlexible
              variant="secondary"
              label={isCoolingDown ? `Resend in ${resend.remainingSeconds}s` : 'Resend'}
              isDisabled={isCoolingDown}
              isLoading={resend.isPending}
              onPress={resend.resendCode}
            />
          </Row>
        )
      }
    >
      <Text color="textSecondary">
        We sent a code to <Text variant="label">{email}</Text>. It works for 10 minutes.
      </Text>
      {resend.errorMessage && <Notice variant="error" message={resend.errorMessage} />}
      {form.requestError && (
        <Notice variant="error" message={form.requestError} onAction={form.retryCode} />
      )}
      <CodeField code={form.code} error={form.fieldError} onChangeText={form.updateCode} />
      {!form.requestError && <SignInOfflineNotice />}
      <Text variant="caption" color="textMuted">
        Nothing yet? It can take a minute, and may be in your spam folder.
      </Text>
    </Screen>
  );
}
