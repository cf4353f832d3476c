import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme/useTheme.js';

const MoodDot = ({ mood }) => {
  const { colors } = useTheme();

  return <View style={[styles.dot, { backgroundColor: colors.moods[mood - 1] }]} />;
};

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: 5 } });

export default MoodDot;
