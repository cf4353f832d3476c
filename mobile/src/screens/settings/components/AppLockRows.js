const AppLockRows = () => null;

export default AppLockRows;
