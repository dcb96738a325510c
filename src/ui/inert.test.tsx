import { render, screen } from '@testing-library/react-native';
import { Button } from './button';
import { Inert } from './inert';

test('an inert button is drawn, and is no control that the D-pad could reach', async () => {
  await render(
    <Inert>
      <Button label="Unlock" onPress={jest.fn()} />
    </Inert>,
  );

  expect(screen.getByText('Unlock', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { includeHiddenElements: true })).toBeNull();
});
