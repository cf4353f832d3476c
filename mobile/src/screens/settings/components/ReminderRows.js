const ReminderRows = () => null;

export default ReminderRows;
