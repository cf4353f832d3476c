import { StyleSheet } from 'react-native';

import Row from './Row.js';

/** Wrapping chips. Their touch targets are taller than they look, which spaces the lines. */
const ChipGroup = (rowProps) => <Row gap="small" isWrapping style={styles.group} {...rowProps} />;

const styles = StyleSheet.create({ group: { rowGap: 0 } });

export default ChipGroup;
