import RichText from '@stillspark/mobile/src/components/RichText.js';
import { render } from '@testing-library/react-native';

import { buildBodyNodes } from '../../../content/src/bodyNodes.js';
import ThemeWrapper from './ThemeWrapper.js';

function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

// A browser shows a string that is outside a Text; a phone does not.
test.each([
  ['a list', '- one **bold** word\n- two'],
  ['a list of paragraphs', '1. one\n\n2. *two*'],
  ['a nested list', '- one\n  - inner\n- [two](https://example.com)'],
  ['a quotation', '> said  \n> softly'],
])('every string of %s is inside a Text', (name, markdown) => {
  const view = render(<RichText nodes={buildBodyNodes(markdown)} />, { wrapper: ThemeWrapper });

  expect(listStringsOutsideText(view.toJSON())).toEqual([]);
});
