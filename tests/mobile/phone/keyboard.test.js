import { DeviceContext } from '@stillspark/mobile/src/hooks/useDevice.js';
import { useFocusedFieldScroll } from '@stillspark/mobile/src/hooks/useFocusedFieldScroll.js';
import { act, renderHook } from '@testing-library/react-native';

import ThemeWrapper from './ThemeWrapper.js';

const VIEWPORT = { top: 90, height: 200 };
const FIELD = { top: 500, height: 112 };

const createView = ({ top, height }) => ({
  measureInWindow: (callback) => callback(0, top, 360, height),
  measureLayout: (ancestor, callback) => callback(0, top, 360, height),
});

const Providers = ({ children }) => (
  <DeviceContext value={{ getFocusedField: () => createView(FIELD) }}>
    <ThemeWrapper>{children}</ThemeWrapper>
  </DeviceContext>
);

/** Shrinks a view that is scrolled to `offset` to VIEWPORT. Returns the mock of its `scrollTo`. */
async function openKeyboard(offset) {
  const scrollTo = jest.fn();
  const props = renderHook(useFocusedFieldScroll, { wrapper: Providers }).result.current;
  props.ref.current = {
    scrollTo,
    getNativeScrollRef: () => createView(VIEWPORT),
    getInnerViewRef: () => createView({ top: VIEWPORT.top - offset, height: 1000 }),
  };
  await act(async () => props.onLayout());
  return scrollTo;
}

test('a field behind the keyboard scrolls to just above it', async () => {
  expect(await openKeyboard(150)).toHaveBeenCalledWith({ y: 428 });
});

test('a field that stays in view does not move', async () => {
  expect(await openKeyboard(480)).not.toHaveBeenCalled();
});
