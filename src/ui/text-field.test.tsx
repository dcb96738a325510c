import { render, screen } from '@testing-library/react-native';
import { TextField } from './text-field';

test('an error replaces the hint', async () => {
  await render(<TextField label="Name" hint="Shown on your hub" error="Enter a name." />);

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.queryByText('Shown on your hub')).toBeNull();
});

test('a screen reader finds the label on the input only', async () => {
  await render(<TextField label="Name" value="Morning" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning');
  expect(screen.queryByText('Name')).toBeNull();
});

test('a disabled field takes no text', async () => {
  await render(<TextField label="Name" isDisabled />);

  expect(screen.getByLabelText('Name')).toBeDisabled();
});
