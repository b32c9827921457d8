// A screen's main routing button beside the hand-off to another navigator.

import type { PropsWithChildren } from 'react';
import { useHandoff } from '../../hooks/useHandoff';
import type { Destination } from '../../services/types';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface HandoffRowProps extends PropsWithChildren {
  destination: Destination;
}

export function HandoffRow({ destination, children }: HandoffRowProps) {
  const openInNavigator = useHandoff();
  return (
    <ButtonRow>
      <Button
        label="Open in…"
        variant="secondary"
        onPress={() => openInNavigator(destination)}
      />
      {children}
    </ButtonRow>
  );
}
