import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import { buildMailSections } from './mailSections.js';
import PanelSection from './PanelSection.js';
import { buildControlSections } from './controlSections.js';

const MAIL_POLL_INTERVAL_MS = 2000;

const ControlPanel = (panelProps) => {
  const { services, apiControls } = panelProps;
  const [messages, setMessages] = useState([]);
  const [lastResult, setLastResult] = useState({ error: null });

  useEffect(() => {
    const refreshMail = () =>
      apiControls.fetchMail().then(setMessages, (error) => setLastResult({ error }));
    const timer = setInterval(refreshMail, MAIL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiControls]);

  async function runAction(action) {
    try {
      await action();
      setLastResult({ error: null });
    } catch (error) {
      setLastResult({ error });
    }
  }

  const sections = [...buildControlSections(panelProps), ...buildMailSections(messages, services)];
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {lastResult.error && <Text style={styles.error}>{lastResult.error.message}</Text>}
      {sections.map((section) => (
        <PanelSection key={section.title} {...section} onRunAction={runAction} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: { backgroundColor: '#202634' },
  content: { gap: 20, paddingHorizontal: 24, paddingVertical: 56 },
  error: { color: '#FF939A' },
});

export default ControlPanel;
