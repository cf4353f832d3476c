const RewardArtwork = () => null;

export default RewardArtwork;
