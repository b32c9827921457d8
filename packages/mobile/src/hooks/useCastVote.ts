import type { TargetKind, VoteValue } from '@highbeam/shared';
import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../context/RuntimeContext';
import { useOutcomeToast } from './useOutcomeToast';
import { useUser } from './useStores';

export const VOTE_SENT_MESSAGE = 'Thanks, your vote counts.';

/** Returns a function that votes on a target, or opens sign-in when signed out. */
export function useCastVote({ id, kind }: { id: string; kind: TargetKind }) {
  const navigation = useNavigation();
  const { contributions } = useRuntime().services;
  const user = useUser();
  const showOutcome = useOutcomeToast();

  return async function castVote(value: VoteValue) {
    if (user)
      showOutcome(
        await contributions.castVote({ id, kind }, value),
        VOTE_SENT_MESSAGE
      );
    else navigation.navigate('SignIn');
  };
}
