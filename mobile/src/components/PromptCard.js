import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectPromptOfTheDay } from '../store/journal/journalSlice.js';
import BannerCard from './BannerCard.js';

/** The journal prompt of the day. A tap starts a new entry. */
const PromptCard = (bannerProps) => {
  const navigation = useNavigation();
  const prompt = useSelector(selectPromptOfTheDay);

  return (
    <BannerCard
      gradient="nightGradient"
      title={prompt.text}
      onPress={() => navigation.navigate('NewEntry')}
      {...bannerProps}
    />
  );
};

export default PromptCard;
