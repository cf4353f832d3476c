import { useRef } from 'react';

import { useTheme } from '../theme/useTheme.js';
import { useDevice } from './useDevice.js';

const measureInWindow = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, top, width, height) => resolve({ top, height })),
  );

/**
 * Returns ScrollView props that keep the focused field in view when the keyboard shrinks the view or
 * the field grows. iOS does not do this for a multiline field.
 */
export function useFocusedFieldScroll() {
  const { getFocusedField } = useDevice();
  const { spacing } = useTheme();
  const scrollViewRef = useRef(null);

  function revealFocusedField() {
    const field = getFocusedField();
    const scrollView = scrollViewRef.current;
    if (!field || !scrollView) return;
    const contentView = scrollView.getInnerViewRef();
    // The callback does not run for a field of another screen.
    field.measureLayout(contentView, async (x, fieldTop, width, fieldHeight) => {
      const viewport = await measureInWindow(scrollView.getNativeScrollRef());
      const content = await measureInWindow(contentView);
      const minOffset = fieldTop + fieldHeight + spacing.large - viewport.height;
      if (viewport.top - content.top < minOffset) scrollView.scrollTo({ y: minOffset });
    });
  }

  return {
    ref: scrollViewRef,
    // The view is still animating to its new height, and iOS would clamp the offset to the old one.
    scrollToOverflowEnabled: true,
    onLayout: revealFocusedField,
    onContentSizeChange: revealFocusedField,
  };
}
