import { render, screen } from '@testing-library/react-native';

import { CharacterCount } from '../CharacterCount';

test('shows the count and the limit at exactly the limit', () => {
  render(<CharacterCount text={'a'.repeat(1500)} limit={1500} />);

  expect(screen.getByText('1,500 / 1,500')).toBeOnTheScreen();
});

test('shows the excess above the limit', () => {
  render(<CharacterCount text={'a'.repeat(1550)} limit={1500} />);

  expect(screen.getByText('50 over')).toBeOnTheScreen();
});

test('counts code points after trimming', () => {
  render(<CharacterCount text=" 🌱🌱 " limit={60} />);

  expect(screen.getByText('2 / 60')).toBeOnTheScreen();
});
