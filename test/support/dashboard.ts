import { fireEvent, screen } from '@testing-library/react-native';
import { waitUntil } from './wait-until';

const VIEWPORT = { width: 400, height: 900 };
const SCROLL_STEP = 600;
const MAX_OFFSET = 30_000;

export async function scrollDashboard(offset: number): Promise<void> {
  await fireEvent.scroll(await screen.findByTestId('card-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: VIEWPORT.width, height: offset + MAX_OFFSET },
      layoutMeasurement: VIEWPORT,
    },
  });
}

/** Scrolls the dashboard until the card with the accessible name `name` is mounted, and returns that card. */
export async function scrollToCard(name: string | RegExp): Promise<ReturnType<typeof screen.getByRole>> {
  let offset = 0;
  return waitUntil(async () => {
    await scrollDashboard(offset);
    offset = (offset + SCROLL_STEP) % MAX_OFFSET;
    return screen.getByRole('button', { name });
  });
}

/** `userEvent.press` holds the press while the list renders, which on a busy machine makes it a long press. */
export async function tapCard(card: ReturnType<typeof screen.getByRole>): Promise<void> {
  await fireEvent.press(card);
}
