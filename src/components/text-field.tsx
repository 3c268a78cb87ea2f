import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Section } from './section';
import { MIN_TARGET, outline, space, textGrowth, typeScale, useColors } from './theme';

interface Props {
  label: string;
  value: string;
  placeholder: string;
  error: string | null;
  onChange: (value: string) => void;
}

export function TextField({ label, value, placeholder, error, onChange }: Props): ReactElement {
  const colors = useColors();
  return (
    <Section title={label} error={error}>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.faint}
        enterKeyHint="done"
        maxFontSizeMultiplier={textGrowth.free}
        style={[styles.input, { color: colors.chalk, borderColor: error ? colors.wrong : colors.line }]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { ...outline, fontSize: typeScale.body.fontSize, minHeight: MIN_TARGET, paddingHorizontal: space.m },
});
