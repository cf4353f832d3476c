import { useEffect, useRef, useState } from 'react';

/**
 * Scrolls an inverted list to its latest item. An item taller than the list, such as a reply with
 * the Help card, is shown from its first line. `padding` is the list's total vertical padding.
 */
export function useLatestMessageScroll(latestMessageId, padding) {
  const listRef = useRef(null);
  const [listHeight, setListHeight] = useState(Infinity);
  const [itemHeight, setItemHeight] = useState(0);
  const offset = Math.max(itemHeight + padding - listHeight, 0);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [latestMessageId, offset]);

  return {
    listRef,
    measureList: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
    measureLatestItem: ({ nativeEvent }) => setItemHeight(nativeEvent.layout.height),
  };
}
