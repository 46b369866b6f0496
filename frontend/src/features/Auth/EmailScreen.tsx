import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SignInOfflineNotice } from './SignInOfflineNotice';
import { useEmailForm } from './useEmailForm';

export function EmailScreen() {
  const navigation = useAppNavigation();
  const form = useEmailForm();
  const inputRef = useRef<TextInput>(null);

  function editAddress(): void {
    form.clearError();
    inputRef.current?.focus();
  }

  return (
    <Screen
      onBack={navigation.goBack}
      overline="Sign in or join"
      title="What's your email?"
      footer={
        form.hasDeliveryFailed ? (
          <Row isWrapping>
            <Button variant="secondary" label="Change address" onPress={editAddress} />
            <Button isFlexible label="Resend" onPress={form.submitEmail} />
          </Row>
        ) : (
          <Button label="Send code" isLoading={form.isPending} onPress={form.submitEmail} />
        )
      }
    >
      {/* Above the field, where the keyboard cannot cover it. */}
      {form.requestError ? (
        <Notice variant="error" message={form.requestError} />
      ) : (
        <Text color="textSecondary">
          {"We'll send you a 6-digit code. There is no password to remember."}
        </Text>
      )}
      <TextField
        ref={inputRef}
        label="Email address"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        value={form.typedEmail}
        error={form.fieldError}
        onChangeText={form.updateEmail}
        onSubmitEditing={form.submitEmail}
      />
      {!form.requestError && <SignInOfflineNotice />}
    </Screen>
  );
}
