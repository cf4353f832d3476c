const ThemePicker = () => null;

export default ThemePicker;
