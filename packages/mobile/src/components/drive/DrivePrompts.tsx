// The drive's current question: a country's legal notice, or "Still there?".

import { COUNTRY_NAMES } from '@highbeam/shared';
import type { PropsWithChildren } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import { useDriveState } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ThumbsDownIcon, ThumbsUpIcon } from '../common/icons';
import { ReportIcon } from '../common/ReportIcon';
import { PromptCard } from './PromptCard';

/** Renders `children` while there is no question. */
export function DrivePrompts({ children }: PropsWithChildren) {
  const { drive } = useRuntime();
  const countryCode = useDriveState(state => state.legalNoticeCountryCode);
  const passedType = useDriveState(
    state => state.confirmationPrompt?.target.type
  );

  if (countryCode) {
    const countryName = COUNTRY_NAMES[countryCode];
    return (
      <PromptCard
        title={`Driving in ${countryName}`}
        subtitle={`${countryName} restricts, or is reported to restrict, camera and police warnings while driving. This is not legal advice.`}
      >
        <ButtonRow>
          <Button
            isLarge
            label="Mute them here"
            onPress={() => drive.answerLegalNotice(true)}
          />
          <Button
            isLarge
            label="Keep on"
            variant="secondary"
            onPress={() => drive.answerLegalNotice(false)}
          />
        </ButtonRow>
      </PromptCard>
    );
  }
  if (passedType) {
    return (
      <PromptCard
        title="Still there?"
        subtitle={REPORT_TYPE_LABELS[passedType]}
        leading={<ReportIcon type={passedType} size={44} />}
        onClose={() => drive.answerConfirmationPrompt(null)}
      >
        <ButtonRow>
          <Button
            isLarge
            icon={ThumbsUpIcon}
            label="Yes"
            onPress={() => drive.answerConfirmationPrompt(1)}
          />
          <Button
            isLarge
            icon={ThumbsDownIcon}
            label="No"
            variant="secondary"
            onPress={() => drive.answerConfirmationPrompt(-1)}
          />
        </ButtonRow>
      </PromptCard>
    );
  }
  return children;
}
