import { useNavigation } from '@react-navigation/native';

/** Returns a function that starts a session on a topic or a chapter, with questions of any mode. */
export function usePractiseTopic(): (scope: { chapterId: string; topicId?: string }) => void {
  const navigation = useNavigation();
  return ({ chapterId, topicId }) =>
    navigation.navigate('PracticeSession', { mode: 'mixed', chapterId, topicId });
}
