// Queued writes that the server refused, each with its reason, until dismissed.

import { useRuntime } from '../../context/RuntimeContext';
import { useDuplicateOffer } from '../../hooks/useDuplicateOffer';
import { useContributions } from '../../hooks/useStores';
import type { FailedWrite } from '../../services/types';
import { Banner } from '../common/Banner';

export function FailedWriteList() {
  const { contributions } = useRuntime().services;
  const failedWrites = useContributions(state => state.failedWrites);
  const offerAlternatives = useDuplicateOffer();

  function listActions({ id, duplicate }: FailedWrite) {
    if (!duplicate) return [];
    const showOffer = async () => {
      if (
        await offerAlternatives(
          duplicate.camera,
          duplicate.reportedDirectionDeg
        )
      )
        contributions.dismissFailedWrite(id);
    };
    return [{ label: 'Vote instead', onPress: showOffer }];
  }

  return failedWrites.map(write => (
    <Banner
      key={write.id}
      tone="red"
      title={`Not sent: ${write.title}`}
      message={write.reason}
      actions={listActions(write)}
      onDismiss={() => contributions.dismissFailedWrite(write.id)}
    />
  ));
}
