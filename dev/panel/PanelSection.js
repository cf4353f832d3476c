import { Pressable, StyleSheet, Text, View } from 'react-native';

/** `actions` maps each button's label to its function. */
const PanelSection = ({ title, status, actions, onRunAction }) => (
  <View style={styles.section}>
    <Text style={styles.title}>{title}</Text>
    {status && (
      <Text selectable style={styles.status}>
        {status}
      </Text>
    )}
    <View style={styles.actions}>
      {Object.entries(actions).map(([label, action]) => (
        <Pressable
          key={label}
          role="button"
          style={styles.button}
          onPress={() => onRunAction(action)}
        >
          <Text style={styles.buttonText}>{label}</Text>
        </Pressable>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { fontSize: 15, fontWeight: '700', color: '#FFFFFF' },
  status: { fontSize: 13, color: '#B7C5D9' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { padding: 10, borderRadius: 8, backgroundColor: '#3D4A61' },
  buttonText: { fontSize: 13, color: '#FFFFFF' },
});

export default PanelSection;
