// A row with a switch. The whole row is its touch target.

import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <Row
        {...rowProps}
        trailing={
          <Switch
            aria-label={rowProps.title}
            value={isOn}
            onValueChange={onChange}
            thumbColor={colors.white}
            trackColor={{ true: colors.accentFill, false: colors.control }}
          />
        }
      />
    </Pressable>
  );
}
