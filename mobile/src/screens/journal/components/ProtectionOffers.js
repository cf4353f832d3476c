const ProtectionOffers = () => null;

export default ProtectionOffers;
