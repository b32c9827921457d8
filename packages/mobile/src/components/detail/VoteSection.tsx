// The vote buttons of a camera or an event, with their totals and the user's vote.

import type { TargetKind } from '@highbeam/shared';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_VALUE_TEXT } from '../../helpers/format';
import { useCastVote } from '../../hooks/useCastVote';
import { useContributionsQuery } from '../../hooks/useContributionsQuery';
import { useContributions, useIsOwnReport } from '../../hooks/useStores';
import { radii, sizes, spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ThumbsDownIcon, ThumbsUpIcon } from '../common/icons';
import { PressableSurface } from '../common/PressableSurface';
import { Section } from '../common/Section';

const VOTE_OPTIONS = [
  {
    value: 1,
    action: 'Vote up',
    label: 'Still there',
    icon: ThumbsUpIcon,
    total: 'upVotes',
  },
  {
    value: -1,
    action: 'Vote down',
    label: 'Not there',
    icon: ThumbsDownIcon,
    total: 'downVotes',
  },
] as const;

interface VoteSectionProps {
  target: { id: string; kind: TargetKind };
  /** Absent while the totals are unknown. */
  totals?: { upVotes: number; downVotes: number } | null;
}

export function VoteSection({ target, totals }: VoteSectionProps) {
  const isOwn = useIsOwnReport(target.id);
  const ownVote = useContributions(state => state.votesByTargetId[target.id]);
  const castVote = useCastVote(target);
  // An edit or a restore may have cleared the user's vote on the server.
  useContributionsQuery();

  return (
    <Section
      title="Confirmations"
      footnote={isOwn ? 'You can’t vote on your own report.' : undefined}
    >
      <View style={styles.buttons}>
        {VOTE_OPTIONS.map(({ value, action, label, icon, total }) => {
          const isSelected = ownVote === value;
          const color = isSelected ? 'white' : 'text';
          const count = totals?.[total] ?? UNKNOWN_VALUE_TEXT;
          return (
            <PressableSurface
              key={value}
              aria-label={`${action}: ${label}, ${count}${isSelected ? ', your vote' : ''}`}
              color={isSelected ? 'accentFill' : 'grouped'}
              disabled={isOwn}
              onPress={() => castVote(value)}
              style={styles.button}
            >
              <View style={styles.count}>
                <Icon icon={icon} color={color} size={20} />
                <AppText variant="header" color={color}>
                  {count}
                </AppText>
              </View>
              <AppText variant="secondaryStrong" color={color} align="center">
                {label}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: sizes.drivingControl,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.lg,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
