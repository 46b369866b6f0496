import { NavigationIndependentTree, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { readRow } from '../../sync/readRows';
import { renderWithFakes, waitForIdle } from '../../testing/renderWithFakes';
import { buildEntry, TODAY } from '../../testing/rowBuilders';
import { useAppNavigation } from '../useAppNavigation';
import { useAutosaveLeaveGuard } from '../useLeaveGuard';
import { useGuardedWrite } from '../useSaveChange';
import { useSyncedText } from '../useSyncedText';

const TARGET = { entity: 'journalEntry', id: 'entry-1', localDate: TODAY } as const;
const Stack = createNativeStackNavigator();

function HomeProbe() {
  return <Text>Home</Text>;
}

function ListProbe() {
  return <Text>List</Text>;
}

function EditorProbe() {
  const navigation = useAppNavigation();
  const guardWrite = useGuardedWrite();
  const syncedText = useSyncedText(TARGET, 'Plan');
  const leaveGuard = useAutosaveLeaveGuard(syncedText);
  return (
    <>
      <TextField label="Entry" value={syncedText.text ?? ''} onChangeText={syncedText.updateText} />
      <Button
        label="Back"
        onPress={() => {
          navigation.goBack();
        }}
      />
      <Button label="Delete" onPress={() => void guardWrite(syncedText.deleteRow())} />
      <Text>{leaveGuard.isOpen ? 'Leave without saving?' : syncedText.status}</Text>
    </>
  );
}

function renderEditor() {
  return renderWithFakes(
    <NavigationIndependentTree>
      <NavigationContainer
        initialState={{ routes: [{ name: 'Home' }, { name: 'List' }, { name: 'Editor' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="Home" component={HomeProbe} />
          <Stack.Screen name="List" component={ListProbe} />
          <Stack.Screen name="Editor" component={EditorProbe} />
        </Stack.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>,
    { rows: [buildEntry({ text: 'Plan' })] },
  );
}

/** Presses the button before the autosave delay has passed. */
async function typeAndPress(text: string, buttonName: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Entry'), text);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await waitForIdle();
}

test('saves pending text and leaves on Back', async () => {
  const { getAccount } = await renderEditor();

  await typeAndPress('Plan rent', 'Back');

  expect(screen.queryByLabelText('Entry')).not.toBeOnTheScreen();
  const entry = await readRow(getAccount().database.orm, 'journalEntry', 'entry-1');
  expect(entry).toMatchObject({ text: 'Plan rent' });
});

test('goes back once for two presses during the save', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Entry'), 'Plan rent');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitForIdle();

  expect(screen.getByText('List')).toBeOnTheScreen();
});

test('stays and asks when the write that Back starts fails', async () => {
  const { services } = await renderEditor();
  services.databases.writeError = new Error('disk full');

  await typeAndPress('Plan rent', 'Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Plan rent');
});

test('still reports unsaved text after a failed deletion', async () => {
  const { services } = await renderEditor();
  services.databases.writeError = new Error('disk full');

  await typeAndPress('Plan rent', 'Delete');

  expect(screen.getByText('failed')).toBeOnTheScreen();
});
