const MARKER_PATTERN = /marker-\d+/g;

export const findMarkers = (text = '') => text.match(MARKER_PATTERN) ?? [];

/** Every text that the user types holds a unique marker, by which a leak is found. */
export function createMarkerRegistry() {
  const sendableMarkers = new Set();
  let markerCount = 0;

  function createMarker() {
    markerCount += 1;
    return `marker-${markerCount}`;
  }

  return {
    /** No request may hold a marker that is not in this set. */
    sendableMarkers,
    createMarker,
  };
}
