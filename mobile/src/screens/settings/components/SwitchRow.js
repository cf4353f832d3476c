import ListRow from '../../../components/ListRow.js';
import SwitchIndicator from '../../../components/SwitchIndicator.js';

/** A ListRow that is a switch as a whole. `onChange` receives the new value. */
const SwitchRow = ({ value, onChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={value}
    trailing={<SwitchIndicator value={value} />}
    onPress={() => onChange(!value)}
    {...rowProps}
  />
);

export default SwitchRow;
