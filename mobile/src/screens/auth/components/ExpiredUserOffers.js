const ExpiredUserOffers = () => null;

export default ExpiredUserOffers;
