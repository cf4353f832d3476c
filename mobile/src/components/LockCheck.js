const LockCheck = ({ children }) => children;

export default LockCheck;
