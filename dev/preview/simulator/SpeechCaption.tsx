// Shows the words that the phone is speaking, for when they cannot be heard.

import { Icon } from '../controls/Icon';
import { usePhoneState } from '../controls/PhoneContext';

export function SpeechCaption() {
  const utterance = usePhoneState(state => state.utterance);
  if (utterance === null) return null;
  return (
    <p className="speech-caption" data-testid="speech-caption">
      <Icon name="volume" />
      {utterance}
    </p>
  );
}
