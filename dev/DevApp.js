import App from '@stillspark/mobile/App.js';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import ControlPanel from './panel/ControlPanel.js';

const PHONE_SIZE = { width: 390, maxHeight: 844 };
const MIN_SIDE_BY_SIDE_WIDTH = 780;

/** The app with its control panel: beside it in a wide window, behind a handle on a phone. */
const DevApp = ({ services, apiControls }) => {
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [launchCount, setLaunchCount] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  function relaunchApp() {
    setLaunchCount((count) => count + 1);
    setIsPanelOpen(false);
  }

  return (
    <View style={styles.root}>
      <View style={isSideBySide ? styles.frame : styles.fill}>
        <App key={launchCount} services={services} />
      </View>
      {(isSideBySide || isPanelOpen) && (
        <View style={isSideBySide ? styles.frame : StyleSheet.absoluteFill}>
          <ControlPanel services={services} apiControls={apiControls} onRelaunch={relaunchApp} />
        </View>
      )}
      {!isSideBySide && (
        <Pressable
          role="button"
          aria-label="Control panel"
          hitSlop={12}
          style={styles.handle}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
        >
          <Text style={styles.handleText}>{isPanelOpen ? '›' : '‹'}</Text>
        </Pressable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#202634' },
  fill: { flex: 1 },
  frame: { ...PHONE_SIZE, height: '100%', alignSelf: 'center', overflow: 'hidden' },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingVertical: 16,
    paddingHorizontal: 5,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#B02A7A',
  },
  handleText: { color: '#FFFFFF' },
});

export default DevApp;
