import type { ReactElement } from 'react';

import { MAX_LEVEL, RANGES } from '../../app/setting-ranges';
import type { Settings } from '../../database/schemas';
import { Chips } from '../chips';
import { Row } from '../row';
import { Section } from '../section';
import { Stepper } from '../stepper';

const minutes = (value: number): string => `${value} min`;
const RINGING = [
  { name: 'reRingMinutes', label: 'Re-ring interval', format: minutes },
  { name: 'solveLimitMinutes', label: 'Solve time limit', format: minutes },
  { name: 'giveUpAfter', label: 'Re-rings before give-up', format: String },
] as const;
const NOTATIONS = [
  { value: 'lnLog', label: 'ln / log' },
  { value: 'logLog10', label: 'log / log₁₀' },
] as const;

interface Props {
  settings: Settings;
  isPro: boolean;
  onUnlock: () => void;
  onChange: (values: Partial<Settings>) => void;
}

export function SettingsForm({ settings, isPro, onUnlock, onChange }: Props): ReactElement {
  return (
    <>
      <Section title="Ringing">
        {RINGING.map(({ name, ...look }) => (
          <Stepper
            key={name}
            {...look}
            value={settings[name]}
            range={RANGES[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
        {isPro ? (
          <Stepper
            label="Fixed level"
            value={settings.fixedLevel ?? 0}
            range={[0, MAX_LEVEL]}
            format={(level) => String(level || 'Off')}
            onChange={(level) => onChange({ fixedLevel: level || null })}
          />
        ) : (
          <Row label="Fixed level" icon="lock" onPress={onUnlock} />
        )}
      </Section>
      <Section title="Log notation">
        <Chips
          label="Log notation"
          options={NOTATIONS}
          columns={2}
          selected={settings.logNotation}
          onPress={(logNotation) => onChange({ logNotation })}
        />
      </Section>
    </>
  );
}
