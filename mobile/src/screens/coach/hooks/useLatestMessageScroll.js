import { useEffect, useRef, useState } from 'react';

/**
 * Scrolls an inverted list to its latest message. A reply taller than the list, as with the Help
 * card, is shown from its first line. `margin` is the total space above and below that item.
 */
export function useLatestMessageScroll({ id, role }, margin) {
  const listRef = useRef(null);
  const [listHeight, setListHeight] = useState(Infinity);
  const [itemHeight, setItemHeight] = useState(0);
  const offset = role === 'coach' ? Math.max(itemHeight + margin - listHeight, 0) : 0;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [id, offset]);

  return {
    listRef,
    measureList: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
    measureLatestItem: ({ nativeEvent }) => setItemHeight(nativeEvent.layout.height),
  };
}
