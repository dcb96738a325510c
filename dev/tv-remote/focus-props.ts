/** The props of Android views that react-native-web drops. In a browser, a `nextFocus*` target is an element. */
export interface FocusProps {
  hasTVPreferredFocus?: boolean;
  nextFocusUp?: unknown;
  nextFocusDown?: unknown;
  nextFocusLeft?: unknown;
  nextFocusRight?: unknown;
}

/** The fields of a React fiber that this module reads. */
interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  memoizedProps: unknown;
  stateNode: unknown;
}

function getRootFiber(root: Document): Fiber | undefined {
  const entries = Object.entries(root.getElementById('root') ?? {});
  const container: { stateNode: { current: Fiber } } | undefined = entries.find(([key]) =>
    key.startsWith('__reactContainer$'),
  )?.[1];
  return container?.stateNode.current;
}

function hasFocusProps(props: unknown): props is FocusProps {
  return typeof props === 'object' && props !== null && 'hasTVPreferredFocus' in props;
}

/** Returns the focus props of each `Touchable`. They never reach the DOM, so they are read from React's tree. */
export function readFocusProps(root: Document): Map<HTMLElement, FocusProps> {
  const propsByElement = new Map<HTMLElement, FocusProps>();

  function visitFibers(firstFiber: Fiber | null | undefined, inheritedProps?: FocusProps): void {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const props = hasFocusProps(fiber.memoizedProps) ? fiber.memoizedProps : inheritedProps;
      const element = fiber.stateNode instanceof HTMLElement ? fiber.stateNode : undefined;
      if (element && props) propsByElement.set(element, props);
      visitFibers(fiber.child, element ? undefined : props);
    }
  }

  visitFibers(getRootFiber(root));
  return propsByElement;
}
