import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { RootScene } from '../../components/RootScene';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnsavedTextDialog } from '../../components/UnsavedTextDialog';
import { useIsCompactWindow } from '../../design/useIsCompactWindow';
import { ROOT_NAMES } from '../../domain/roots';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useRow } from '../../hooks/useRows';
import { useIsSubscribed } from '../../hooks/useUser';
import { CUE_QUESTION, CueFields } from './cue/CueFields';
import { usePathStart } from './cue/usePathStart';

function getFooterMessage(isOnline: boolean, isSubscribed: boolean | undefined): string {
  if (!isOnline) return 'Connect to start your path.';
  return isSubscribed
    ? 'All 30 days are part of your subscription.'
    : 'Days 1–3 are free. The rest need a subscription.';
}

export function PathStartScreen() {
  const navigation = useAppNavigation();
  const { reportId } = useRouteParams<'PathStart'>();
  const focusRoot = useRow('report', reportId)?.focusRoot;
  const isCompact = useIsCompactWindow();
  const isOnline = useIsOnline();
  const isSubscribed = useIsSubscribed();
  const { values, isValid, isStarting, errorMessage, leaveGuard, updateValues, startPath } =
    usePathStart(reportId);

  return (
    <Screen
      onBack={navigation.goBack}
      hero={isCompact ? undefined : <RootScene height={190} focusRoot={focusRoot} />}
      overline={focusRoot ? `30 days · ${ROOT_NAMES[focusRoot]}` : '30 days'}
      title={CUE_QUESTION}
      titleVariant={isCompact ? 'title' : 'display'}
      footer={
        <>
          {errorMessage !== null && isOnline && <FieldError message={errorMessage} />}
          <Button
            label="Start day 1"
            isLoading={isStarting}
            isDisabled={!isOnline || !isValid}
            onPress={startPath}
          />
          <Text variant="caption" color="textMuted" align="center">
            {getFooterMessage(isOnline, isSubscribed)}
          </Text>
        </>
      }
    >
      <Text color="textSecondary">
        Tie it to something you already do. This is optional, and you can change it later.
      </Text>
      <CueFields values={values} onChange={updateValues} />
      <UnsavedTextDialog {...leaveGuard} />
    </Screen>
  );
}
