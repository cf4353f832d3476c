import { getContentIcon } from '../../../components/contentIcons.js';

const TOPIC_BADGES = {
  school: ['graduation-cap', 'stress'],
  friends: ['users', 'social'],
  family: ['house', 'confidence'],
  romance: ['heart', 'emotions'],
  bullying: ['shield', 'social'],
  loneliness: ['user-round', 'social'],
  confidence: ['mountain', 'confidence'],
  body_image: ['eye', 'confidence'],
  overthinking: ['brain', 'overthinking'],
  sleep: ['moon', 'overthinking'],
  anger: ['flame', 'emotions'],
  low_mood: ['cloud-rain', 'overthinking'],
  grief: ['cloud', 'overthinking'],
  future: ['compass', 'stress'],
  social_media: ['smartphone', 'stress'],
  identity: ['user-round', 'emotions'],
  positive: ['sun', 'confidence'],
};

/** Returns the `{ icon, tone }` of a conversation's `topic`, which may be null or unknown. */
export function getTopicBadge(topic) {
  const [iconName, tone] = TOPIC_BADGES[topic] ?? ['messages-square', 'primary'];
  return { icon: getContentIcon(iconName), tone };
}
