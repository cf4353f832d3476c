import { StyleSheet, Text } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Row from './Row.js';
import Stack from './Stack.js';

const renderNodes = (nodes) =>
  nodes.map((node, index) =>
    typeof node === 'string' ? node : <RichTextNode key={index} node={node} />,
  );

const List = ({ node: { type, start = 1, children: items } }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Stack gap="small">
      {items.map((item, index) => (
        <Row key={index} gap="tiny" align="flex-start">
          <AppText variant="reading" color="primary" style={styles.listMarker}>
            {type === 'ordered_list' ? `${start + index}.` : '•'}
          </AppText>
          <Stack gap="small" isFlexible>
            {renderNodes(item.children)}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
};

const RichTextNode = ({ node }) => {
  const styles = useThemedStyles(createStyles);

  switch (node.type) {
    case 'paragraph':
      return <AppText variant="reading">{renderNodes(node.children)}</AppText>;
    case 'heading':
      return (
        <AppText role="heading" variant="heading">
          {renderNodes(node.children)}
        </AppText>
      );
    case 'em':
    case 'strong':
      return <Text style={styles[node.type]}>{renderNodes(node.children)}</Text>;
    case 'blockquote':
      return (
        <Stack gap="small" style={styles.blockquote}>
          {renderNodes(node.children)}
        </Stack>
      );
    case 'bullet_list':
    case 'ordered_list':
      return <List node={node} />;
    default:
      return null;
  }
};

/** Draws the `bodyNodes` of a step or an article, which the server derives from its Markdown. */
const RichText = ({ nodes }) => <Stack gap="large">{renderNodes(nodes)}</Stack>;

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    em: { fontStyle: 'italic' },
    strong: { fontWeight: '700' },
    blockquote: { paddingLeft: spacing.large, borderLeftWidth: 3, borderLeftColor: colors.primary },
    listMarker: { flexShrink: 0, minWidth: spacing.gutter },
  });

export default RichText;
