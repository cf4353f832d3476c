const DataRows = () => null;

export default DataRows;
