import { useIsFocused } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import { useIsHiddenByLock } from '../../../hooks/useIsHiddenByLock.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';
import { useLatestMessageScroll } from '../hooks/useLatestMessageScroll.js';
import MessageItem from './MessageItem.js';
import PagingStatus from './PagingStatus.js';

/** The list is inverted, so it opens at the latest message and older pages never move the view. */
const MessageList = ({ messages, pages }) => {
  const { spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isFocused = useIsFocused();
  const isHiddenByLock = useIsHiddenByLock();
  const reversedMessages = [...messages].reverse();
  const [latestMessage] = reversedMessages;
  const latestRisk = reversedMessages.find(({ risk }) => risk)?.risk;
  const { listRef, measureList, measureLatestItem } = useLatestMessageScroll(
    latestMessage,
    spacing.large + spacing.medium,
  );

  const renderMessage = ({ item, index }) => (
    <MessageItem
      message={item}
      risk={item.flagged ? item.risk : latestRisk}
      isLatest={index === 0}
      isAnnounced={index === 0 && isFocused && !isHiddenByLock}
      onLayout={index === 0 ? measureLatestItem : undefined}
    />
  );

  return (
    <View style={styles.frame}>
      <FlatList
        ref={listRef}
        inverted
        data={reversedMessages}
        renderItem={renderMessage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={measureList}
        onEndReached={pages.loadNextPage}
        ListFooterComponent={
          <PagingStatus pages={pages} unreadableTextKey="coach.unreadableMessages" />
        }
      />
    </View>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    frame: { flex: 1, borderBottomWidth: 1, borderBottomColor: colors.divider },
    content: {
      flexGrow: 1,
      justifyContent: 'flex-end',
      gap: spacing.medium,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.large,
    },
  });

export default MessageList;
