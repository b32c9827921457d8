// A speed limit as its road sign: a red ring, or a white plate in the US and Canada.

import type { SignedLimit } from '@highbeam/shared';
import { StyleSheet, Text, View } from 'react-native';
import { formatLimit, SPEED_UNIT_LABELS } from '../../helpers/format';
import { useSetting } from '../../hooks/useStores';
import { fixedColors } from '../../theme/theme';

const PLATE_CAPTIONS: Record<string, string | undefined> = {
  US: 'LIMIT',
  CA: 'MAX',
};

interface LimitSignProps {
  limit: SignedLimit;
  countryCode: string | null;
  size: number;
}

export function LimitSign({ limit, countryCode, size }: LimitSignProps) {
  const isForeignUnit = useSetting('units') !== limit.unit;
  const caption = countryCode ? PLATE_CAPTIONS[countryCode] : undefined;
  const shape = caption
    ? {
        width: size * 0.86,
        borderRadius: size * 0.12,
        borderWidth: size * 0.04,
        borderColor: fixedColors.ink,
      }
    : {
        width: size,
        borderRadius: size / 2,
        borderWidth: size * 0.11,
        borderColor: fixedColors.red,
      };
  const fontSize = size * (limit.value >= 100 || isForeignUnit ? 0.34 : 0.42);
  const smallText = { fontSize: size * 0.17, lineHeight: size * 0.19 };
  return (
    <View
      accessible
      role="img"
      aria-label={`Limit ${formatLimit(limit)}`}
      style={[styles.sign, shape, { height: size }]}
    >
      {caption !== undefined && (
        <Text allowFontScaling={false} style={[styles.text, smallText]}>
          {caption}
        </Text>
      )}
      <Text
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: fontSize * 1.12 }]}
      >
        {limit.value}
      </Text>
      {isForeignUnit && (
        <Text allowFontScaling={false} style={[styles.text, smallText]}>
          {SPEED_UNIT_LABELS[limit.unit]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.white,
    // A white rim keeps the ring visible on a red or dark background.
    boxShadow: `0 0 0 2px ${fixedColors.white}`,
  },
  text: { color: fixedColors.ink, fontWeight: '700', letterSpacing: -0.3 },
});
