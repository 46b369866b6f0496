import { render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Overlay } from '../Overlay';
import { ToastMessageContext, ToastOutlet } from '../ToastOutlet';

function createLayers(hasOverlay: boolean): ReactElement {
  return (
    <ToastMessageContext value="Copied.">
      <ToastOutlet />
      <View testID="overlay">
        {hasOverlay && (
          <Overlay label="Support" onRequestClose={jest.fn()}>
            {null}
          </Overlay>
        )}
      </View>
    </ToastMessageContext>
  );
}

test('shows the toast only inside an open overlay', () => {
  render(createLayers(true));

  expect(within(screen.getByTestId('overlay')).getByText('Copied.')).toBe(
    screen.getByText('Copied.'),
  );
});

test('keeps the toast on screen when the overlay closes', () => {
  render(createLayers(true));

  screen.rerender(createLayers(false));

  expect(screen.getByText('Copied.')).toBeOnTheScreen();
});
